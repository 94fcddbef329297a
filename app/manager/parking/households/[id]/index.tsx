import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { VehiclesSkeleton } from '@/components/parking/ParkingSkeletons';
import { VehiclesCard } from '@/components/parking/VehiclesCard';
import { Button, KeyValueRow, QueryGate, RowGroup, Screen, Section, useDialogs } from '@/components/ui';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useSaveParkingTerms } from '@/lib/hooks/use-parking-fees';
import { useHouseholdParking } from '@/lib/hooks/use-vehicles';

export default function ParkingHouseholdRoute(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { confirmAction } = useDialogs();
  const query = useHouseholdParking(id);
  const saveTerms = useSaveParkingTerms(id);
  const path = `/manager/parking/households/${id}`;

  async function confirmReset(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('parkingStaff.households.resetTitle'),
      message: t('parkingStaff.households.resetMessage'),
      confirmLabel: t('parkingStaff.households.resetConfirm'),
      destructive: true,
    });
    if (isConfirmed) saveTerms.mutate(null);
  }

  return (
    <QueryGate query={query} title={t('parkingStaff.households.title')} skeleton={<VehiclesSkeleton />}>
      {(household) => (
        <Screen title={formatter.formatUnit(household.unit)} onRefresh={query.refetch}>
          <VehiclesCard
            household={household}
            title={t('parkingStaff.households.vehicles')}
            onAdd={() => router.push(`${path}/vehicle`)}
          />
          <Section
            title={t(
              household.hasOwnTerms ? 'parkingStaff.households.ownTerms' : 'parkingStaff.households.defaultTerms',
            )}
            action={{ label: t('parkingStaff.households.changeTerms'), onPress: () => router.push(`${path}/terms`) }}
          >
            <RowGroup>
              <KeyValueRow
                label={t('parking.fields.allowance')}
                value={t('parking.vehicleCount', { count: household.allowance })}
              />
              <KeyValueRow
                label={t('parkingStaff.households.firstExtraFee')}
                value={formatter.formatAmount(household.extraVehicleFee)}
              />
            </RowGroup>
            {household.hasOwnTerms && (
              <Button
                variant="neutral"
                label={t('parkingStaff.households.reset')}
                loading={saveTerms.isPending}
                onPress={confirmReset}
              />
            )}
          </Section>
        </Screen>
      )}
    </QueryGate>
  );
}
