import type { Destination, Feature } from './types';

const plateCheck = {
  href: '/plate-check',
  label: 'parking.check.title',
  icon: 'car-search-outline',
  tone: 'warning',
} as const;
const gateRecords = {
  href: '/gate-records',
  label: 'parking.records.title',
  icon: 'boom-gate-outline',
  tone: 'primary',
} as const;
const staff: Destination['access'] = ['guard', 'manager'];

export const parking: Feature = {
  shortcuts: [
    {
      href: '/parking',
      label: 'parking.visitors.title',
      icon: 'car-clock',
      tone: 'info',
      group: 'parking',
      access: ['resident'],
    },
    { ...gateRecords, group: 'parking', access: ['resident'] },
    { ...plateCheck, group: 'parking', access: ['resident'] },
  ],
  queueTiles: [
    {
      name: 'visitorOverstays',
      href: '/parking?filter=overstay',
      label: 'parking.visitors.overstays',
      icon: 'car-clock',
      tone: 'danger',
      access: staff,
    },
    {
      name: 'vehicleClaims',
      href: '/manager/parking/claims',
      label: 'parkingStaff.claims.title',
      icon: 'car-multiple',
      tone: 'warning',
      access: ['manager'],
    },
  ],
  consoleRows: [
    {
      href: '/visitors/unannounced',
      label: 'parkingStaff.unannounced.title',
      description: 'parkingStaff.unannounced.subtitle',
      icon: 'car-arrow-right',
      tone: 'info',
      group: 'daily',
      access: staff,
    },
    { ...gateRecords, description: 'parking.records.staffSubtitle', group: 'daily', access: staff },
    {
      href: '/manager/parking',
      label: 'parkingStaff.manage.title',
      description: 'parkingStaff.manage.subtitle',
      icon: 'parking',
      tone: 'info',
      group: 'residents',
      access: ['manager'],
    },
  ],
};
