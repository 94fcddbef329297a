import { use } from 'react';

import { TextScaleContext } from '@/lib/theme/text-scale';

const LARGE_TEXT_SCALE = 1.3;

/** Whether text is so large that side-by-side layouts need fewer columns. */
export function useLargeText(): boolean {
  return use(TextScaleContext) > LARGE_TEXT_SCALE;
}
