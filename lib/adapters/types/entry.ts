export type EntryAdapters = object;
