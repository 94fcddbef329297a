import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { VehicleForm } from '@/components/parking/VehicleForm';

export default function NewHouseholdVehicleRoute(): ReactElement {
  return <VehicleForm householdId={useLocalSearchParams<{ id: string }>().id} />;
}
