import { create } from 'zustand';

import { getErrorMessage, hasErrorCode } from '@/lib/api/error';
import { openDoor } from '@/lib/api/generated/doors';
import type { Door, DoorOpenMethod, DoorOpenResult } from '@/lib/api/generated/madang.schemas';
import { invalidateTopics } from '@/lib/api/query-client';
import { showBanner } from '@/lib/utils/banner';
import { playHaptic } from '@/lib/utils/haptics';

import { setEntryValue } from './storage';

const RESULT_DURATION_MS = { opened: 5000, failed: 30_000 };

export type Opening = { door: Door; status: 'opening' | DoorOpenResult; elevatorFloor?: number };

/** The latest attempt, manual or automatic, which Home and the entry pass both show. */
export const useOpeningStore = create<{ opening?: Opening }>(() => ({}));

export function isOpeningDoor(): boolean {
  return useOpeningStore.getState().opening?.status === 'opening';
}

/** Only a tap by the user may call this, never a route or a notification. */
export async function openDoorManually(door: Door): Promise<void> {
  if (isOpeningDoor()) return;
  playHaptic('selection');
  const result = await requestOpening(door, 'manual');
  playHaptic(result === 'opened' ? 'success' : 'error');
}

/** Resolves to undefined when the server has already opened the door automatically in the last 30 s. */
export async function requestOpening(door: Door, method: DoorOpenMethod): Promise<DoorOpenResult | undefined> {
  useOpeningStore.setState({ opening: { door, status: 'opening' } });
  try {
    const { result, elevatorFloor } = await openDoor(door.id, { method });
    if (result === 'opened') setEntryValue('lastDoorId', door.id);
    void invalidateTopics(['accessLog']);
    return showResult(door, result, elevatorFloor);
  } catch (error) {
    if (method === 'auto' && hasErrorCode(error, 'rate_limited')) {
      useOpeningStore.setState({ opening: undefined });
      return undefined;
    }
    if (hasErrorCode(error, 'not_found')) void invalidateTopics(['doors']);
    if (method === 'manual') showBanner('danger', getErrorMessage(error));
    return showResult(door, 'failed');
  }
}

function showResult(door: Door, status: DoorOpenResult, elevatorFloor?: number): DoorOpenResult {
  const opening = { door, status, elevatorFloor };
  useOpeningStore.setState({ opening });
  setTimeout(() => {
    if (useOpeningStore.getState().opening === opening) useOpeningStore.setState({ opening: undefined });
  }, RESULT_DURATION_MS[status]);
  return status;
}
