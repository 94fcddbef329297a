import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProblemList } from '@/components/spreadsheet/ProblemList';
import { Button, Callout, Card, Row, RowGroup, Screen, Section, StatStrip, Text } from '@/components/ui';
import type { PlaceImport } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useConfirmPlaceImport } from '@/lib/hooks/use-places';
import { navigateBack } from '@/lib/utils/navigation';

import { categoryStyles } from './categories';

type Props = { preview: PlaceImport; fileName: string; onBack: () => void };

export function ImportPreview({ preview, fileName, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const confirmation = useConfirmPlaceImport();
  const stats = (['newCount', 'updatedCount', 'duplicateCount'] as const).map((name) => ({
    label: t(`nearby.import.${name}`),
    value: formatter.formatNumber(preview[name]),
  }));
  const footer =
    preview.invalidCount > 0 ? (
      <Button label={t('nearby.import.fixErrors')} onPress={onBack} />
    ) : (
      <Button
        label={t('nearby.import.confirm', { count: preview.newCount + preview.updatedCount })}
        loading={confirmation.isPending}
        onPress={() => confirmation.mutate(preview.id, { onSuccess: navigateBack })}
      />
    );
  return (
    <Screen title={t('nearby.import.previewTitle')} subtitle={fileName} footer={footer} onBack={onBack}>
      <Card flush>
        <View className="p-4">
          <Text variant="secondary">{t('nearby.import.rowCount')}</Text>
          <Text tabular variant="figure">
            {formatter.formatNumber(preview.rowCount)}
          </Text>
        </View>
        <StatStrip stats={stats} />
      </Card>
      {preview.hasOtherSheets && <Callout tone="warning" message={t('units.import.otherSheets')} />}
      {preview.unlocatedCount > 0 && (
        <Callout
          icon="map-marker-off-outline"
          message={t('nearby.import.unlocated', { count: preview.unlocatedCount })}
        />
      )}
      <ProblemList problems={preview.errors} totalCount={preview.invalidCount} />
      {preview.duplicates.length > 0 && (
        <Section title={t('nearby.import.duplicates')}>
          <RowGroup>
            {preview.duplicates.map(({ row, firstRow, name }) => (
              <Row
                key={row}
                icon="content-copy"
                tone="neutral"
                title={name}
                subtitle={t('nearby.import.duplicateOf', { row, firstRow })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {preview.samples.length > 0 && (
        <Section title={t('nearby.import.samples')}>
          <RowGroup>
            {preview.samples.map(({ category, name, specialty, address, phone, hours }, index) => (
              <Row
                key={index}
                title={name}
                subtitle={[specialty, address, phone, hours].filter(Boolean).join('\n')}
                {...categoryStyles[category]}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
