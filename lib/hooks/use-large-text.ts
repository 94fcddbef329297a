import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** Whether the phone's text size is so large that side-by-side layouts need fewer columns. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
