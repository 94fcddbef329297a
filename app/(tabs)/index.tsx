import type { ReactElement } from 'react';

import { ResidentHome } from '@/components/home/ResidentHome';
import { StaffConsole } from '@/components/home/StaffConsole';
import { useProfile } from '@/lib/hooks/use-profile';

export default function HomeRoute(): ReactElement {
  const { access } = useProfile();
  return access === 'manager' || access === 'guard' ? <StaffConsole /> : <ResidentHome />;
}
