import type ko from '../ko/parcels';
import type { Translation } from '../translation';

export default {
  title: 'Parcels',
  subtitle: 'Held for you by the guards or the office',
  staffSubtitle: 'Record held items and notify the household',
  queue: 'Held parcels',
  create: 'Record a parcel',
  submit: 'Record and notify',
  summary: 'A household that uses the app is notified',
  recorded: 'Parcel recorded',
  searchPlaceholder: 'Search by unit',
  receivedAt: 'Arrived: {{time}}',
  pickedUpAt: 'Picked up: {{time}}',
  notNotified: 'Not in the app: contact them',
  movedOut: 'Moved out',
  pickUp: 'I picked it up',
  handOver: 'Hand over',
  pickupTitle: 'Record the pickup?',
  pickupMessage: '{{name}}. This cannot be undone.',
  pickupConfirm: 'Record',
  pickupRecorded: 'Pickup recorded',
  deleteTitle: 'Delete the record for {{name}}?',
  deleteMessage: "Delete only a record made by mistake. It also leaves the household's inbox.",
  statuses: {
    held: 'Held',
    pickedUp: 'Picked up',
  },
  empty: {
    held: 'No parcels are being held',
    pickedUp: 'No parcels have been picked up',
  },
  emptyMessage: 'You get a notification when one arrives.',
  kinds: {
    box: 'Parcel',
    chilled: 'Chilled',
    registeredMail: 'Registered mail',
  },
  fields: {
    kind: 'Type',
    storageLocation: 'Held at',
    storagePlaceholder: 'Main gate guard room',
    memo: 'Memo (optional)',
  },
  errors: {
    parcel_already_recorded: 'It is already recorded for another unit. Check the list.',
  },
  auditActions: {
    parcel_received: 'Recorded a parcel',
    parcel_picked_up: 'Handed over a parcel',
    parcel_deleted: 'Deleted a parcel record',
  },
} satisfies Translation<typeof ko>;
