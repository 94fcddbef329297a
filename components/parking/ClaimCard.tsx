import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, KeyValueRow, Text, useDialogs } from '@/components/ui';
import type { VehicleClaim } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useDecideVehicleClaim } from '@/lib/hooks/use-vehicles';

import { Plate } from './Plate';

export function ClaimCard({ claim }: { claim: VehicleClaim }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { confirmAction } = useDialogs();
  const decide = useDecideVehicleClaim(claim.id);
  const unit = formatter.formatUnit(claim.claimant);

  async function confirmDecision(decision: 'approve' | 'reject'): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(`parkingStaff.claims.${decision}.title`, { unit }),
      message: t(`parkingStaff.claims.${decision}.message`),
      confirmLabel: t(`parkingStaff.claims.${decision}.action`),
      destructive: decision === 'reject',
    });
    if (isConfirmed) decide.mutate(decision === 'approve');
  }

  return (
    <Card flush className="gap-1 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Plate plate={claim.plate} />
        <Text variant="caption">{[claim.model, formatter.formatAge(claim.createdAt)].filter(Boolean).join(' · ')}</Text>
      </View>
      <View>
        <KeyValueRow
          label={t('parkingStaff.claims.holder')}
          value={claim.holder ? formatter.formatUnit(claim.holder) : t('parkingStaff.claims.noHolder')}
        />
        <KeyValueRow label={t('parkingStaff.claims.claimant')} value={unit} color="primary" />
      </View>
      <View className="flex-row gap-2">
        {(['reject', 'approve'] as const).map((decision) => (
          <Button
            key={decision}
            variant={decision === 'approve' ? 'soft' : 'neutral'}
            label={t(`parkingStaff.claims.${decision}.action`)}
            disabled={decide.isPending}
            onPress={() => confirmDecision(decision)}
            className="flex-1"
          />
        ))}
      </View>
    </Card>
  );
}
