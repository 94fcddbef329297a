import type { ReactNode } from 'react';

export function BeaconControls(): ReactNode {
  return null;
}
