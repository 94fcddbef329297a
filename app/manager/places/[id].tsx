import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceForm } from '@/components/nearby/PlaceForm';
import { QueryGate, SkeletonForm } from '@/components/ui';
import { usePlace } from '@/lib/hooks/use-places';

export default function EditPlaceRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryGate query={usePlace(id)} title={t('nearby.edit')} skeleton={<SkeletonForm />}>
      {({ place }) => <PlaceForm place={place} category={place.category} />}
    </QueryGate>
  );
}
