import type { ReactNode } from 'react';

import type { FrameProps } from '@/components/ui/ScreenFrame';

/** A feed is a screen of its own, or a view of the Community tab with `viewSwitcher` above it. */
export type FeedProps = Pick<FrameProps, 'kind' | 'title' | 'subtitle'> & { viewSwitcher?: ReactNode };
