import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, TextField, useSchemaForm } from '@/components/form';
import { Card, KeyValueRow, QueryGate, RowGroup, Screen, StateCard, Text, useDialogs } from '@/components/ui';
import { hasErrorCode } from '@/lib/api/error';
import type { HouseholdParking, VehicleInput } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useAddVehicle, useClaimVehicle, useHouseholdParking } from '@/lib/hooks/use-vehicles';
import { navigateBack } from '@/lib/utils/navigation';
import { vehicleSchema } from '@/lib/validations/parking';

import { PlateField } from './ParkingFields';

type FieldsProps = { household: HouseholdParking; nextMonthlyFee: number; householdId?: string };

function VehicleFields({ household, nextMonthlyFee, householdId }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { confirmAction } = useDialogs();
  const add = useAddVehicle(householdId);
  const claim = useClaimVehicle();
  const form = useSchemaForm(vehicleSchema, { plate: '', model: '' });
  const amount = formatter.formatAmount(nextMonthlyFee);
  const raisesFee = nextMonthlyFee > household.monthlyFee;

  function confirmClaim(): Promise<boolean> {
    return confirmAction({
      title: t('parking.claims.offerTitle'),
      message: t('parking.claims.offerMessage'),
      confirmLabel: t('parking.claims.send'),
    });
  }

  async function submitVehicle(input: VehicleInput): Promise<void> {
    try {
      await add.mutateAsync(input);
    } catch (error) {
      const canClaim = !householdId && hasErrorCode(error, 'plate_taken');
      if (!canClaim || !(await confirmClaim())) throw error;
      await claim.mutateAsync(input);
    }
    navigateBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('parking.vehicles.add')}
      subtitle={formatter.formatUnit(household.unit)}
      summary={t(raisesFee ? 'parking.vehicles.feeRises' : 'parking.vehicles.feeStays', { amount })}
      submitLabel={t('parking.vehicles.register')}
      onSubmit={submitVehicle}
    >
      <Card>
        <PlateField />
        <TextField
          name="model"
          label={t('parking.fields.model')}
          placeholder={t('parking.fields.modelPlaceholder')}
          maxLength={40}
        />
      </Card>
      <RowGroup>
        <KeyValueRow label={t('parking.vehicles.currentFee')} value={formatter.formatAmount(household.monthlyFee)} />
        <KeyValueRow label={t('parking.vehicles.newFee')} value={amount} color={raisesFee ? 'warning' : 'success'} />
      </RowGroup>
      <Text variant="caption">{t('parking.vehicles.chargeRule')}</Text>
    </FormScreen>
  );
}

/** Adds a vehicle to the resident's own household, or for a manager to the one with `householdId`. */
export function VehicleForm({ householdId }: { householdId?: string }): ReactElement {
  const { t } = useTranslation();
  const title = t('parking.vehicles.add');
  return (
    <QueryGate query={useHouseholdParking(householdId)} title={title}>
      {(household) =>
        household.nextMonthlyFee === undefined ? (
          <Screen title={title}>
            <StateCard
              icon="car-off"
              tone="warning"
              title={t('parking.errors.vehicle_limit_reached')}
              message={t('parking.vehicles.limitHint')}
              action={{ label: t('parking.vehicles.seeVehicles'), onPress: navigateBack }}
            />
          </Screen>
        ) : (
          <VehicleFields household={household} nextMonthlyFee={household.nextMonthlyFee} householdId={householdId} />
        )
      }
    </QueryGate>
  );
}
