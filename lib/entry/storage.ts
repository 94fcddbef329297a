import type { Coordinates } from '@/lib/adapters/types/core';
import type { Door } from '@/lib/api/generated/madang.schemas';
import { getAccountValue, setAccountValue, useAccountValue } from '@/lib/stores/account-storage';

import type { TriggeredDoors } from './auto-entry';

/** What the entry pass keeps on the phone. The background task has no other source. */
type EntryValues = {
  doors: Door[];
  complexPositions: Coordinates[];
  lastDoorId: string;
  autoEntry: boolean;
  handsFree: boolean;
  triggeredDoors: TriggeredDoors;
};

export function useEntryValue<Key extends keyof EntryValues>(key: Key): EntryValues[Key] | undefined {
  return useAccountValue(`entry.${key}`);
}

export function getEntryValue<Key extends keyof EntryValues>(key: Key): EntryValues[Key] | undefined {
  return getAccountValue(`entry.${key}`);
}

/** An equal value is not written again, so it causes neither a disk write nor a render. */
export function setEntryValue<Key extends keyof EntryValues>(key: Key, value: EntryValues[Key]): void {
  if (JSON.stringify(getEntryValue(key)) !== JSON.stringify(value)) setAccountValue(`entry.${key}`, value);
}
