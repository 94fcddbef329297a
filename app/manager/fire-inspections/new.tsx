import type { ReactElement } from 'react';

import { PeriodForm } from '@/components/fire-inspection/PeriodForm';

export default function NewFireInspectionRoute(): ReactElement {
  return <PeriodForm />;
}
