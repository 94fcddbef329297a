import { type ReactElement, use } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { type ColorName, fonts, usePalette } from '@/lib/theme';
import { TextScaleContext } from '@/lib/theme/text-scale';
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

/** Text grows with the text scale, but not beyond the size at which an amount still fits one line. */
const MAX_FONT_SIZE = 38;

type Props = Omit<TextProps, 'allowFontScaling'> & {
  variant?: keyof typeof variants;
  /** `textSecondary` by default for the secondary, caption and micro variants, and `text` for the others. */
  color?: ColorName;
  strong?: boolean;
  /** Uses tabular figures, for amounts and times. */
  tabular?: boolean;
};

export function Text(props: Props): ReactElement {
  const { variant = 'body', color, strong, tabular, maxFontSizeMultiplier, className, style, ...textProps } = props;
  const palette = usePalette();
  const font = variants[variant];
  const scale = Math.min(use(TextScaleContext), maxFontSizeMultiplier ?? MAX_FONT_SIZE / font.fontSize);
  const fontSize = font.fontSize * scale;
  // The leading stays constant, so that enlarged text does not spread more than it must.
  const lineHeight = fontSize + font.lineHeight - font.fontSize;
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      allowFontScaling={false}
      className={joinClasses('web:break-keep', className)}
      style={[
        { fontFamily: font.fontFamily, fontSize, lineHeight },
        { color: palette[color ?? (font.fontSize < 16 ? 'textSecondary' : 'text')] },
        strong && { fontFamily: fonts.semibold },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
