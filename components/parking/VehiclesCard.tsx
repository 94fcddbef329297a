import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Button, Card, StatStrip, Text, Touchable, useDialogs } from '@/components/ui';
import type { HouseholdParking, Vehicle } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useLargeText } from '@/lib/hooks/use-large-text';
import { useDeleteVehicle } from '@/lib/hooks/use-vehicles';
import { formatPlate } from '@/lib/utils/parking';

import { Plate } from './Plate';

const ROW_CLASSES = 'min-h-14 flex-row flex-wrap items-center gap-x-2.5 gap-y-1 py-2.5';

function VehicleRow({ vehicle, feeAfterDeletion }: { vehicle: Vehicle; feeAfterDeletion: number }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { showActions, confirmAction } = useDialogs();
  const remove = useDeleteVehicle();
  const isLargeText = useLargeText();
  const { plate, monthlyFee } = vehicle;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('parking.vehicles.deleteTitle', { plate: formatPlate(plate) }),
      message: t('parking.vehicles.deleteMessage', { amount: formatter.formatAmount(feeAfterDeletion) }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) remove.mutate(vehicle.id);
  }

  function showVehicleActions(): void {
    showActions({
      title: [formatPlate(plate), vehicle.model].filter(Boolean).join(' · '),
      actions: [
        {
          label: t('parking.records.title'),
          icon: 'history',
          onPress: () => router.push({ pathname: '/gate-records', params: { plate } }),
        },
        { label: t('parking.vehicles.delete'), icon: 'trash-can-outline', destructive: true, onPress: confirmDeletion },
      ],
    });
  }

  return (
    <Touchable onPress={showVehicleActions} className={ROW_CLASSES}>
      <Plate plate={plate} />
      <Text variant="caption" numberOfLines={1} className={isLargeText ? 'max-w-full grow' : 'flex-1'}>
        {vehicle.model}
      </Text>
      {monthlyFee > 0 ? (
        <Badge tone="warning" label={t('parking.perMonth', { amount: formatter.formatAmount(monthlyFee) })} />
      ) : (
        <Badge tone="success" label={t('parking.free')} />
      )}
    </Touchable>
  );
}

type Props = { household: HouseholdParking; title: string; onAdd: () => void };

export function VehiclesCard({ household, title, onAdd }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { vehicles, claimedPlates, allowance, monthlyFee } = household;
  const feeAfterDeletion = monthlyFee - (vehicles.at(-1)?.monthlyFee ?? 0);
  const slotUsage = t('parking.vehicles.slotUsage', { used: Math.min(vehicles.length, allowance), count: allowance });
  return (
    <Card flush>
      <View className="px-4 py-1">
        <View className="flex-row items-center justify-between gap-3">
          <Text role="heading" variant="section" className="shrink">
            {title}
          </Text>
          <Button variant="link" label={t('common.add')} onPress={onAdd} />
        </View>
        {vehicles.map((vehicle, index) => (
          <View key={vehicle.id} className={index > 0 ? 'border-t border-border' : undefined}>
            <VehicleRow vehicle={vehicle} feeAfterDeletion={feeAfterDeletion} />
          </View>
        ))}
        {claimedPlates.map((plate) => (
          <View key={plate} className={`${ROW_CLASSES} justify-between border-t border-border`}>
            <Plate plate={plate} />
            <Badge tone="info" label={t('parking.claims.pending')} />
          </View>
        ))}
        {vehicles.length + claimedPlates.length === 0 && (
          <Text variant="secondary" className="pb-3">
            {t('parking.vehicles.empty')}
          </Text>
        )}
      </View>
      <StatStrip
        stats={[
          { label: t('parking.vehicles.allowance'), value: allowance > 0 ? slotUsage : t('parking.vehicles.noSlots') },
          { label: t('parking.vehicles.monthlyFee'), value: formatter.formatAmount(monthlyFee) },
        ]}
      />
    </Card>
  );
}
