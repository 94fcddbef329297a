import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProblemList } from '@/components/spreadsheet/ProblemList';
import { Button, Callout, Card, Row, RowGroup, Screen, Section, StatStrip, Text } from '@/components/ui';
import type { UnitImport } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useApplyUnitImport } from '@/lib/hooks/use-units';
import { navigateBack } from '@/lib/utils/navigation';

import { formatMeasurements } from './measurements';

export function UnitImportPreview({
  preview,
  onDiscard,
}: {
  preview: UnitImport;
  onDiscard: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const apply = useApplyUnitImport();
  const hasErrors = preview.errorCount > 0;

  const footer = (
    <>
      <Text variant="caption" className="text-center">
        {t(hasErrors ? 'units.import.fixSummary' : 'units.import.applySummary')}
      </Text>
      <Button
        label={t(hasErrors ? 'units.import.uploadAgain' : 'units.import.apply')}
        loading={apply.isPending}
        onPress={hasErrors ? onDiscard : () => apply.mutate(preview.id, { onSuccess: navigateBack })}
      />
    </>
  );

  return (
    <Screen title={t('units.import.previewTitle')} subtitle={preview.fileName} footer={footer} onBack={onDiscard}>
      <Card flush>
        <View className="p-4">
          <Text variant="secondary">{t('units.import.unitCount')}</Text>
          <Text tabular variant="figure">
            {formatter.formatNumber(preview.unitCount)}
          </Text>
        </View>
        <StatStrip
          stats={[
            { label: t('units.import.buildingCount'), value: formatter.formatNumber(preview.buildingCount) },
            { label: t('units.import.newCount'), value: formatter.formatNumber(preview.newUnitCount) },
            {
              label: t('units.import.existingCount'),
              value: formatter.formatNumber(preview.unitCount - preview.newUnitCount),
            },
          ]}
        />
      </Card>
      {preview.hasOtherSheets && <Callout tone="warning" message={t('units.import.otherSheets')} />}
      <ProblemList problems={preview.errors} totalCount={preview.errorCount} />
      {!hasErrors && (
        <Section title={t('units.import.sample', { count: preview.units.length })}>
          <RowGroup>
            {preview.units.map((unit) => (
              <Row
                key={`${unit.building}/${unit.number}`}
                title={formatter.formatUnit(unit)}
                subtitle={
                  unit.moveInDate && `${t('households.moveIn')} ${formatter.formatDate(unit.moveInDate, 'full')}`
                }
                value={formatMeasurements(t, unit)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
