import type { ReactElement } from 'react';

import { FacilityForm } from '@/components/facilities/FacilityForm';

export default function NewFacilityRoute(): ReactElement {
  return <FacilityForm />;
}
