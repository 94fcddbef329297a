import type { Feature } from './types';

export const fees: Feature = {
  shortcuts: [
    {
      href: '/fees',
      label: 'fees.shortcut',
      icon: 'receipt-text-outline',
      tone: 'warning',
      group: 'living',
      access: ['resident'],
    },
  ],
  consoleRows: [
    {
      href: '/manager/fees',
      label: 'fees.title',
      description: 'feeImports.consoleHint',
      icon: 'receipt-text-outline',
      tone: 'warning',
      group: 'announce',
      access: ['manager'],
    },
  ],
};
