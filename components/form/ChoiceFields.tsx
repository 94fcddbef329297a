import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName, OptionCard, SwitchRow, Text, Touchable, useDialogs } from '@/components/ui';
import { Chip } from '@/components/ui/FilterChips';

import { FieldFrame, type FieldProps, PickerBox } from './FieldFrame';

type Option = { value: string | number; label: string; description?: string; icon?: IconName };
type ChoiceProps = FieldProps & { options: Option[] };

export function SwitchField({ name, label, hint }: FieldProps): ReactElement {
  const { field } = useController({ name });
  return <SwitchRow title={label} subtitle={hint} value={field.value} onChange={field.onChange} />;
}

export function CheckboxField({ name, label, hint }: FieldProps): ReactElement {
  const { field, fieldState } = useController({ name });
  return (
    <FieldFrame hint={hint} error={fieldState.error?.message}>
      <Touchable
        role="checkbox"
        aria-checked={field.value}
        onPress={() => field.onChange(!field.value)}
        className="min-h-12 flex-row items-center gap-3"
      >
        <Icon
          name={field.value ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={26}
          color={field.value ? 'primary' : 'borderStrong'}
        />
        <Text className="flex-1">{label}</Text>
      </Touchable>
    </FieldFrame>
  );
}

/** One of many options, chosen in a sheet. */
export function SelectField({ name, label, hint, options }: ChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  const { showActions } = useDialogs();
  const actions = options.map((option) => ({
    ...option,
    isSelected: option.value === field.value,
    onPress: () => field.onChange(option.value),
  }));
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <PickerBox
        label={label}
        text={actions.find((action) => action.isSelected)?.label}
        placeholder={t('common.choose')}
        icon="chevron-down"
        hasError={fieldState.invalid}
        onPress={() => showActions({ title: label, actions })}
      />
    </FieldFrame>
  );
}

/** One of a few options that need a description. */
export function OptionField({ name, label, hint, options }: ChoiceProps): ReactElement {
  const { field, fieldState } = useController({ name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} className="gap-2">
        {options.map((option) => (
          <OptionCard
            key={option.value}
            title={option.label}
            description={option.description}
            icon={option.icon}
            isSelected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

/** Short options as chips. With `multiple`, the value is an array. */
export function ChipsField({
  name,
  label,
  hint,
  options,
  multiple,
}: ChoiceProps & { multiple?: boolean }): ReactElement {
  const { field, fieldState } = useController({ name });
  const selected: Option['value'][] = multiple ? field.value : [field.value];
  function toggleOption(value: Option['value']): void {
    if (!multiple) return field.onChange(value);
    field.onChange(selected.includes(value) ? selected.filter((other) => other !== value) : [...selected, value]);
  }
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <View role={multiple ? 'group' : 'radiogroup'} aria-label={label} className="flex-row flex-wrap gap-x-2">
        {options.map((option) => (
          <Chip
            key={option.value}
            role={multiple ? 'checkbox' : 'radio'}
            label={option.label}
            isSelected={selected.includes(option.value)}
            onPress={() => toggleOption(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
