import { DraftPhotoCleaner } from '@/components/media/DraftPhotoCleaner';

import type { Feature } from './types';

export const media: Feature = { Overlay: DraftPhotoCleaner };
