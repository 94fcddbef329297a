import { type ReactElement, type Ref, use } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { ColorSchemeContext, fonts, usePalette } from '@/lib/theme';
import { TextScaleContext } from '@/lib/theme/text-scale';
import { joinClasses } from '@/lib/utils/class-names';

/** A themed text input without a frame. */
export function Input({ className, ...props }: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  const palette = usePalette();
  return (
    <TextInput
      keyboardAppearance={use(ColorSchemeContext)}
      placeholderTextColor={palette.textSecondary}
      cursorColor={palette.primary}
      allowFontScaling={false}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      className={joinClasses('min-w-0 flex-1 py-3 web:outline-none', className)}
      style={{ fontFamily: fonts.regular, fontSize: 16 * use(TextScaleContext), color: palette.text }}
      {...props}
    />
  );
}
