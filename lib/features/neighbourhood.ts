import type { Access } from '@/lib/api/generated/madang.schemas';

import type { Destination, Feature } from './types';

const households: Access[] = ['incoming', 'resident'];
const staff: Access[] = ['guard', 'manager'];

const destinations = {
  chargers: { href: '/chargers', label: 'chargers.shortcut', icon: 'ev-station', tone: 'success' },
  parcels: { href: '/parcels', label: 'parcels.title', icon: 'package-variant-closed', tone: 'info' },
  fireInspection: {
    href: '/fire-inspection',
    label: 'fireInspection.shortcut',
    icon: 'fire-extinguisher',
    tone: 'danger',
  },
  contacts: { href: '/contacts', label: 'contacts.title', icon: 'card-account-phone-outline', tone: 'primary' },
  documents: { href: '/documents', label: 'documents.title', icon: 'folder-text-outline', tone: 'warning' },
  nearby: { href: '/nearby', label: 'nearby.title', icon: 'map-marker-outline', tone: 'primary' },
  shop: { href: '/shop', label: 'shop.title', icon: 'shopping-outline', tone: 'danger' },
  coupons: { href: '/coupons', label: 'coupons.title', icon: 'ticket-percent-outline', tone: 'warning' },
} satisfies Record<string, Omit<Destination, 'access'>>;

export const neighbourhood: Feature = {
  shortcuts: [
    { ...destinations.chargers, group: 'parking', access: households },
    { ...destinations.parcels, group: 'living', access: ['resident'] },
    { ...destinations.fireInspection, group: 'living', access: ['resident'] },
    { ...destinations.contacts, group: 'office', access: households },
    { ...destinations.documents, group: 'office', access: households },
    { ...destinations.nearby, group: 'nearby', access: households },
    { ...destinations.shop, group: 'nearby', access: households },
    { ...destinations.coupons, group: 'nearby', access: households },
  ],
  queueTiles: [{ ...destinations.parcels, name: 'heldParcels', label: 'parcels.queue', access: ['guard'] }],
  consoleRows: [
    { ...destinations.parcels, description: 'parcels.staffSubtitle', group: 'daily', access: staff },
    { ...destinations.contacts, description: 'contacts.consoleDescription', group: 'daily', access: staff },
    { ...destinations.documents, description: 'documents.subtitle', group: 'announce', access: staff },
    { ...destinations.shop, description: 'shop.consoleDescription', group: 'announce', access: ['manager'] },
    { ...destinations.nearby, description: 'nearby.consoleDescription', group: 'announce', access: ['manager'] },
    {
      ...destinations.fireInspection,
      href: '/manager/fire-inspections',
      label: 'fireInspection.title',
      description: 'fireInspection.consoleDescription',
      group: 'residents',
      access: ['manager'],
    },
    {
      ...destinations.chargers,
      label: 'chargers.title',
      description: 'chargers.consoleDescription',
      group: 'setup',
      access: ['manager'],
    },
  ],
};
