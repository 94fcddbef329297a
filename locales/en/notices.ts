import type ko from '../ko/notices';
import type { Translation } from '../translation';

export default {
  title: 'Notices',
  consoleDescription: 'News and schedules for residents',
  searchPlaceholder: 'Search notices',
  emptyTitle: 'No notices yet',
  emptyMessage: 'News from the office appears here.',
  pinned: 'Pinned',
  unread: 'Unread',
  eventOn: 'On {{date}}',
  byline: 'Management office · {{time}}',
  create: 'New notice',
  edit: 'Edit notice',
  publish: 'Publish',
  published: 'The notice is published',
  deleteTitle: 'Delete this notice?',
  deleteMessage: 'It disappears from the list and the calendar. This cannot be undone.',
  fields: {
    title: 'Title',
    body: 'Text',
    eventDate: 'Event date',
    eventDateHint: 'With a date, it also appears in the calendar.',
    pinned: 'Pin to the top',
    pinnedHint: 'Shown first in the list and on Home',
    public: 'Public',
    publicHint: 'Applicants can read it too',
  },
  auditActions: {
    notice_created: 'Published a notice',
    notice_updated: 'Edited a notice',
    notice_deleted: 'Deleted a notice',
  },
} satisfies Translation<typeof ko>;
