import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ComplaintForm } from '@/components/complaints/ComplaintForm';

export default function NewComplaintRoute(): ReactElement {
  const { plate } = useLocalSearchParams<{ plate?: string }>();
  return <ComplaintForm key={plate} unknownPlate={plate} />;
}
