import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { type ColorName, fonts, usePalette } from '@/lib/theme';
import { joinClasses } from '@/lib/utils/class-names';

const variants = {
  figure: { fontSize: 32, lineHeight: 42, fontFamily: fonts.semibold },
  title: { fontSize: 24, lineHeight: 34, fontFamily: fonts.semibold },
  section: { fontSize: 17, lineHeight: 24, fontFamily: fonts.semibold },
  body: { fontSize: 16, lineHeight: 24, fontFamily: fonts.regular },
  secondary: { fontSize: 14, lineHeight: 20, fontFamily: fonts.regular },
  caption: { fontSize: 13, lineHeight: 19, fontFamily: fonts.regular },
  micro: { fontSize: 12, lineHeight: 17, fontFamily: fonts.regular },
};

/** Text grows to 200% with the phone's setting, but not beyond the size at which an amount still fits one line. */
const MAX_FONT_SIZE = 38;

type Props = TextProps & {
  variant?: keyof typeof variants;
  /** `textSecondary` by default for the secondary, caption and micro variants, and `text` for the others. */
  color?: ColorName;
  strong?: boolean;
  /** Uses tabular figures, for amounts and times. */
  tabular?: boolean;
};

export function Text({ variant = 'body', color, strong, tabular, className, style, ...props }: Props): ReactElement {
  const palette = usePalette();
  const font = variants[variant];
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={Math.min(2, MAX_FONT_SIZE / font.fontSize)}
      className={joinClasses('web:break-keep', className)}
      style={[
        font,
        { color: palette[color ?? (font.fontSize < 16 ? 'textSecondary' : 'text')] },
        strong && { fontFamily: fonts.semibold },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
