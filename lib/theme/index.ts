import { createContext, use } from 'react';

import palettes from './palettes.json';

export type ColorScheme = keyof typeof palettes;
export type Palette = typeof palettes.light;
export type ColorName = keyof Palette;
export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'info' | 'neutral';

export const fonts = { regular: 'Pretendard-Regular', semibold: 'Pretendard-SemiBold' } as const;

export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  primary: { foreground: 'primary', background: 'primarySoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
  info: { foreground: 'info', background: 'infoSoft' },
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
};

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** Raw colour values, for SVG and props that take no class name. */
export function usePalette(): Palette {
  return palettes[use(ColorSchemeContext)];
}
