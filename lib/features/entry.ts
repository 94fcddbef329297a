import { EntryServices } from '@/components/doors/EntryServices';
import { handleGeofenceEvent } from '@/lib/entry/hands-free';

import type { Feature } from './types';

export const entry: Feature = {
  shortcuts: [
    { href: '/entry', label: 'doors.title', icon: 'door-open', tone: 'primary', group: 'living', access: ['resident'] },
    {
      href: '/home-devices',
      label: 'homeDevices.title',
      icon: 'lightbulb-outline',
      tone: 'warning',
      group: 'living',
      access: ['resident'],
    },
  ],
  consoleRows: [
    {
      href: '/entry',
      label: 'doors.title',
      description: 'doors.staffDescription',
      icon: 'door-open',
      tone: 'primary',
      group: 'daily',
      access: ['guard', 'manager'],
    },
    {
      href: '/manager/access-log',
      label: 'doors.log.title',
      description: 'doors.log.subtitle',
      icon: 'history',
      tone: 'info',
      group: 'residents',
      access: ['manager'],
    },
    {
      href: '/manager/doors',
      label: 'doors.devices.title',
      description: 'doors.devices.subtitle',
      icon: 'door-closed-lock',
      tone: 'primary',
      group: 'setup',
      access: ['manager'],
    },
    {
      href: '/manager/home-devices',
      label: 'homeDevices.manage.title',
      description: 'homeDevices.manage.subtitle',
      icon: 'home-lightbulb-outline',
      tone: 'warning',
      group: 'setup',
      access: ['manager'],
    },
  ],
  Overlay: EntryServices,
  defineBackgroundTasks: (adapters) => adapters.geofences.defineTask(() => handleGeofenceEvent(adapters)),
};
