import type { EntryAdapters } from '@/lib/adapters/types/entry';

export const entryAdapters: EntryAdapters = {};
