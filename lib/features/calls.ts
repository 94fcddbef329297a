import { CallOverlay } from '@/components/calls/CallOverlay';

import type { Feature } from './types';

export const calls: Feature = {
  Overlay: CallOverlay,
  shortcuts: [
    {
      href: '/calls',
      label: 'calls.title',
      icon: 'phone-outline',
      tone: 'success',
      group: 'office',
      access: ['resident'],
    },
  ],
  consoleRows: [
    {
      href: '/calls',
      label: 'calls.title',
      description: 'calls.consoleDescription',
      icon: 'phone-outline',
      tone: 'success',
      group: 'daily',
      access: ['guard', 'manager'],
    },
    {
      href: '/manager/intercoms',
      label: 'calls.intercoms.title',
      description: 'calls.intercoms.consoleDescription',
      icon: 'doorbell-video',
      tone: 'info',
      group: 'setup',
      access: ['manager'],
    },
  ],
};
