import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Button, Icon, Row, RowGroup, Screen, Text, useDialogs } from '@/components/ui';
import { FeeColumnRole, type FeeColumn, type FeeImport } from '@/lib/api/generated/madang.schemas';
import { useUpdateFeeImport } from '@/lib/hooks/use-fee-imports';
import { useFormatter } from '@/lib/hooks/use-formatter';
import type { Tone } from '@/lib/theme';
import { navigateBack } from '@/lib/utils/navigation';

const roleTones: Record<FeeColumnRole, Tone> = {
  building: 'info',
  unit: 'info',
  address: 'info',
  charge: 'primary',
  subtotal: 'warning',
  total: 'warning',
  arrears: 'danger',
  amountDue: 'warning',
  ignored: 'neutral',
};

export function ImportColumns({ preview }: { preview: FeeImport }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { showActions } = useDialogs();
  const update = useUpdateFeeImport(preview);
  const { columns, errorCount, totalAmount } = preview;

  function chooseRole(column: FeeColumn): void {
    // A second change would be built on the roles from before the first.
    if (update.isPending) return;
    const actions = Object.values(FeeColumnRole).map((role) => ({
      label: t(`feeImports.roles.${role}.label`),
      description: t(`feeImports.roles.${role}.hint`),
      isSelected: role === column.role,
      onPress: () =>
        update.mutate({ roles: columns.map((other) => (other.label === column.label ? role : other.role)) }),
    }));
    showActions({ title: column.label, actions });
  }

  const footer = (
    <>
      <Text
        aria-live="polite"
        variant="caption"
        color={errorCount > 0 ? 'danger' : 'textSecondary'}
        className="text-center"
      >
        {errorCount > 0
          ? t('spreadsheet.problemCount', { count: errorCount })
          : `${t('feeImports.grandTotal')} ${formatter.formatAmount(totalAmount)}`}
      </Text>
      <Button label={t('feeImports.done')} loading={update.isPending} onPress={navigateBack} />
    </>
  );
  return (
    <Screen title={t('feeImports.columns')} subtitle={t('feeImports.columnsHint')} footer={footer}>
      <RowGroup>
        {columns.map((column) => (
          <Row
            key={column.label}
            title={column.label}
            subtitle={column.sample && t('feeImports.sample', { value: column.sample })}
            trailing={
              <View className="flex-row items-center gap-2">
                <Badge label={t(`feeImports.roles.${column.role}.label`)} tone={roleTones[column.role]} />
                <Icon name="chevron-down" color="textSecondary" />
              </View>
            }
            onPress={() => chooseRole(column)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
