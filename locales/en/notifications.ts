import type ko from '../ko/notifications';
import type { Translation } from '../translation';

export default {
  title: 'Notifications',
  unread: 'Unread',
  unreadLabel: 'Notifications, {{count}} unread',
  markAllRead: 'Mark all as read',
  emptyTitle: 'Nothing new',
  emptyMessage: 'Notices, fees and visitor news collect here.',
  permissionTitle: 'Phone alerts are off',
  permissionMessage: 'News shows only inside the app',
  turnOn: 'Turn on',
  settings: 'Notification settings',
  settingsSubtitle: 'Muted news still reaches the inbox, except benefits',
  advertisingNote:
    'Turning on benefits is consent to advertising. It is labelled (광고), is never sent from 21:00 to 08:00, and can be turned off at any time.',
  categories: {
    notices: {
      name: 'Notices',
      description: 'Notices and broadcasts from the office',
    },
    events: {
      name: 'Events',
      description: 'Bookings, votes and inspections',
    },
    household: {
      name: 'My household',
      description: 'Fees, visitors, parcels, complaints and calls',
    },
    community: {
      name: 'Community',
      description: 'Comments and market chats',
    },
    benefits: {
      name: 'Benefits',
      description: 'New deals and coupons',
    },
  },
} satisfies Translation<typeof ko>;
