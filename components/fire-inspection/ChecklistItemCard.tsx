import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldFrame, TextField } from '@/components/form';
import { AttachmentsField } from '@/components/media';
import { Card, IconChip, Text } from '@/components/ui';
import { Chip } from '@/components/ui/FilterChips';
import { type FireChecklistItem, FireCheckResult } from '@/lib/api/generated/madang.schemas';

import { itemIcons, resultTones } from './checklist';

/** What to check, then the answer. A defect adds its note and photos. */
export function ChecklistItemCard({ item }: { item: FireChecklistItem }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name: `${item}.result` });
  const result: FireCheckResult | undefined = field.value;
  const name = t(`fireInspection.items.${item}.name`);

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconChip icon={itemIcons[item]} tone={result ? resultTones[result] : 'neutral'} />
        <Text role="heading" variant="section" className="flex-1">
          {name}
        </Text>
      </View>
      <Text color="textSecondary">{t(`fireInspection.items.${item}.hint`)}</Text>
      <FieldFrame error={fieldState.error && t('common.validation.chooseOne')}>
        <View role="radiogroup" aria-label={name} className="flex-row flex-wrap gap-x-2 gap-y-1">
          {Object.values(FireCheckResult).map((value) => (
            <Chip
              key={value}
              role="radio"
              label={t(`fireInspection.results.${value}`)}
              isSelected={value === result}
              onPress={() => field.onChange(value)}
            />
          ))}
        </View>
      </FieldFrame>
      {result === 'defect' && (
        <>
          <TextField name={`${item}.note`} label={t('fireInspection.note')} maxLength={500} />
          <AttachmentsField name={`${item}.photos`} label={t('fireInspection.photos')} />
        </>
      )}
    </Card>
  );
}
