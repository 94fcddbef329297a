import { openDoor } from '@/lib/api/generated/doors';
import type { DoorOpening } from '@/lib/api/generated/madang.schemas';
import { playHaptic } from '@/lib/utils/haptics';

import { type ApiMutation, useApiMutation } from './use-api-mutation';

export function useOpenDoor(): ApiMutation<DoorOpening, string> {
  return useApiMutation({
    mutationFn: async (doorId: string) => {
      const opening = await openDoor(doorId, { method: 'manual' });
      playHaptic(opening.result === 'opened' ? 'success' : 'error');
      return opening;
    },
  });
}
