import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, IconChip, type IconName, Text, useDialogs } from '@/components/ui';
import { RemovalButton } from '@/components/ui/RemovalButton';
import type { Parcel, ParcelKind } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useDeleteParcel, useRecordParcelPickup } from '@/lib/hooks/use-parcels';
import type { Tone } from '@/lib/theme';

const kindStyles: Record<ParcelKind, { icon: IconName; tone: Tone }> = {
  box: { icon: 'package-variant-closed', tone: 'primary' },
  chilled: { icon: 'snowflake', tone: 'info' },
  registeredMail: { icon: 'email-seal-outline', tone: 'warning' },
};

export function ParcelCard({ parcel, isStaff }: { parcel: Parcel; isStaff: boolean }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { confirmAction } = useDialogs();
  const pickup = useRecordParcelPickup();
  const deletion = useDeleteParcel();
  const { icon, tone } = kindStyles[parcel.kind];
  const kindName = t(`parcels.kinds.${parcel.kind}`);
  const title = isStaff ? formatter.formatUnit(parcel.unit) : kindName;
  const times = [
    t('parcels.receivedAt', { time: formatter.formatDateTime(parcel.receivedAt) }),
    parcel.pickedUpAt && t('parcels.pickedUpAt', { time: formatter.formatDateTime(parcel.pickedUpAt) }),
  ];

  async function confirmPickup(): Promise<void> {
    const options = {
      title: t('parcels.pickupTitle'),
      message: t('parcels.pickupMessage', { name: title }),
      confirmLabel: t('parcels.pickupConfirm'),
    };
    if (await confirmAction(options)) pickup.mutate(parcel.id);
  }

  return (
    <Card>
      <View className="flex-row items-start gap-3">
        <IconChip icon={icon} tone={parcel.pickedUpAt ? 'neutral' : tone} />
        <View className="flex-1">
          <Text strong>{title}</Text>
          <Text variant="secondary" color="text">
            {[isStaff && kindName, parcel.storageLocation, parcel.memo].filter(Boolean).join(' · ')}
          </Text>
          <Text variant="caption">{times.filter(Boolean).join('\n')}</Text>
          {!parcel.hasMembers && !parcel.pickedUpAt && (
            <Text strong variant="secondary" color="warning" className="pt-1">
              {t(parcel.movedOut ? 'parcels.movedOut' : 'parcels.notNotified')}
            </Text>
          )}
        </View>
      </View>
      {!parcel.pickedUpAt && (
        <View className="flex-row gap-2">
          <Button
            variant="soft"
            className="flex-1"
            label={t(isStaff ? 'parcels.handOver' : 'parcels.pickUp')}
            loading={pickup.isPending}
            onPress={confirmPickup}
          />
          {isStaff && (
            <RemovalButton
              title={t('parcels.deleteTitle', { name: title })}
              message={t('parcels.deleteMessage')}
              onConfirm={() => deletion.mutate(parcel.id)}
            />
          )}
        </View>
      )}
    </Card>
  );
}
