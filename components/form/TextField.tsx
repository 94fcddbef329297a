import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type TextInputProps, View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import { Input } from '@/components/ui/Input';

import { FieldFrame, type FieldProps, getBoxClasses } from './FieldFrame';

type Props = FieldProps & Omit<TextInputProps, 'value' | 'onChangeText'> & { suffix?: string };

/** Converts between the form's value and the text in the input. */
type Codec = { toText: (value: unknown) => string; toValue: (text: string) => unknown };

const plainCodec: Codec = { toText: (value) => String(value ?? ''), toValue: (text) => text };

const numberCodec: Codec = {
  toText: (value) => (typeof value === 'number' ? value.toLocaleString('en-US') : ''),
  toValue: (text) => (/\d/.test(text) ? Number(text.replace(/\D/g, '')) : null),
};

const timeCodec: Codec = { ...plainCodec, toValue: (text) => text.replace(/\D/g, '').replace(/^(\d{2})(\d)/, '$1:$2') };

function CodecField({
  name,
  label,
  hint,
  suffix,
  secureTextEntry,
  codec,
  ...props
}: Props & { codec: Codec }): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ name });
  const [isFocused, setFocused] = useState(false);
  const [isRevealed, setRevealed] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <View className={getBoxClasses(fieldState.invalid, isFocused)}>
        <Input
          ref={ref}
          aria-label={label}
          value={codec.toText(value)}
          onChangeText={(text) => onChange(codec.toValue(text))}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          secureTextEntry={secureTextEntry && !isRevealed}
          className={props.multiline ? 'min-h-36 pr-4' : 'pr-2'}
          {...(secureTextEntry && { autoCapitalize: 'none', autoCorrect: false })}
          {...props}
        />
        {suffix !== undefined && (
          <Text color="textSecondary" className="pr-4">
            {suffix}
          </Text>
        )}
        {secureTextEntry && (
          <IconButton
            plain
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hideText' : 'common.showText')}
            onPress={() => setRevealed(!isRevealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
}

export function TextField(props: Props): ReactElement {
  return <CodecField codec={plainCodec} {...props} />;
}

/** A non-negative integer with digit grouping. The value is null while the field is empty. */
export function NumberField(props: Props): ReactElement {
  return <CodecField codec={numberCodec} keyboardType="number-pad" maxLength={13} {...props} />;
}

/** A 24-hour `HH:mm` time. Validate it with `timeSchema`. */
export function TimeField(props: Props): ReactElement {
  return <CodecField codec={timeCodec} keyboardType="number-pad" maxLength={5} placeholder="09:00" {...props} />;
}
