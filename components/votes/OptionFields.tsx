import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextField } from '@/components/form';
import { Button, Card, IconButton } from '@/components/ui';
import { MAX_OPTION_COUNT, MIN_OPTION_COUNT } from '@/lib/validations/vote';

export function OptionFields(): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ name: 'options' });
  const needsApproval = useWatch({ name: 'threshold' }) === 'approvalOverHalf';
  return (
    <Card title={t('votes.options')}>
      {fields.map((field, index) => (
        <View key={field.id} className="flex-row gap-1">
          <View className="flex-1">
            <TextField
              name={`options.${index}.text`}
              label={t('votes.fields.option', { number: index + 1 })}
              hint={needsApproval && index === 0 ? t('votes.approvalHint') : undefined}
              maxLength={100}
            />
          </View>
          {fields.length > MIN_OPTION_COUNT && (
            <View className="pt-7">
              <IconButton
                plain
                icon="close"
                label={t('votes.fields.removeOption', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            </View>
          )}
        </View>
      ))}
      {fields.length < MAX_OPTION_COUNT && (
        <Button variant="soft" icon="plus" label={t('votes.fields.addOption')} onPress={() => append({ text: '' })} />
      )}
    </Card>
  );
}
