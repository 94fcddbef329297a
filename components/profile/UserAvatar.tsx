import type { ReactElement } from 'react';

import { MediaImage } from '@/components/media';
import { Avatar } from '@/components/ui';

type Props = { name: string; photoUrl?: string | null; size?: number };

/** The profile photo, or the initial of `name` without one. */
export function UserAvatar({ name, photoUrl, size = 40 }: Props): ReactElement {
  if (!photoUrl) return <Avatar name={name} size={size} />;
  return <MediaImage thumbnail url={photoUrl} className="rounded-full" style={{ width: size, height: size }} />;
}
