import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PlaceForm } from '@/components/nearby/PlaceForm';
import { QueryGate } from '@/components/ui';
import { usePlace } from '@/lib/hooks/use-places';

export default function EditPlaceRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryGate query={usePlace(id)}>{({ place }) => <PlaceForm place={place} category={place.category} />}</QueryGate>
  );
}
