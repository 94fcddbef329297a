import type ko from '../ko/documents';
import type { Translation } from '../translation';

export default {
  title: 'Documents',
  subtitle: 'Bylaws, minutes and accounts',
  create: 'Add a document',
  edit: 'Edit document',
  searchPlaceholder: 'Search titles',
  emptyTitle: 'No documents yet',
  emptyMessage: 'They appear here once the office adds them.',
  deleteTitle: 'Delete this document?',
  deleteMessage: 'Residents will no longer be able to download this file.',
  summary: 'Every verified resident can read it',
  categories: {
    bylaws: 'Bylaws',
    minutes: 'Minutes',
    accounts: 'Accounts',
    other: 'Other',
  },
  fields: {
    category: 'Category',
    title: 'Title',
    file: 'PDF file',
    fileHint: 'Up to 10 MB. Redact personal data first.',
  },
  errors: {
    pdf_required: 'Choose a PDF file',
  },
  auditActions: {
    document_created: 'Added a document',
    document_updated: 'Edited a document',
    document_deleted: 'Deleted a document',
  },
} satisfies Translation<typeof ko>;
