import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { parseCategory } from '@/components/nearby/categories';
import { PlaceForm } from '@/components/nearby/PlaceForm';

export default function NewPlaceRoute(): ReactElement {
  const { category } = useLocalSearchParams<{ category?: string }>();
  return <PlaceForm category={parseCategory(category)} />;
}
