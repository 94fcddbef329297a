import type ko from '../ko/contacts';
import type { Translation } from '../translation';

export default {
  title: 'Contacts',
  subtitle: 'Tap a contact to call',
  consoleDescription: 'Guard rooms and emergency numbers',
  office: 'Management office',
  create: 'Add a contact',
  edit: 'Edit contact',
  editNamed: 'Edit {{name}}',
  appCall: 'Call in the app',
  appCallHint: 'Voice or video with the office',
  emergencySection: 'Emergency',
  emptyTitle: 'No numbers for the complex yet',
  emptyMessage: 'They appear here once the office adds them.',
  deleteTitle: 'Delete this contact?',
  deleteMessage: 'Residents will no longer see this number.',
  callFailed: 'This device cannot call {{phone}}',
  national: {
    fire: 'Fire and ambulance',
    police: 'Police',
    electricity: 'Power failure (KEPCO)',
    gas: 'Gas accident (KGS)',
  },
  categories: {
    office: 'Office',
    guard: 'Guard room',
    emergency: 'Emergency',
    service: 'Service',
  },
  fields: {
    category: 'Type',
    name: 'Name',
    phone: 'Phone number',
    note: 'Note (optional)',
    notePlaceholder: 'Open 24 hours',
  },
  errors: {
    too_many_contacts: 'A complex can have at most 50 contacts',
  },
  auditActions: {
    contact_created: 'Added a contact',
    contact_updated: 'Edited a contact',
    contact_deleted: 'Deleted a contact',
  },
} satisfies Translation<typeof ko>;
