import { create } from 'zustand';

import type { Adapters } from '@/lib/adapters';
import type { CallSetup } from '@/lib/api/generated/madang.schemas';

import { CallSession } from './call-session';

/** The call on the screen. It stays after its end until the user has seen the outcome. */
export const useCallSession = create<{ session?: CallSession }>(() => ({}));

export function openCallSession(adapters: Adapters, setup: CallSetup): void {
  closeCallSession();
  const session = new CallSession(adapters, setup);
  useCallSession.setState({ session });
  session.start();
}

/** Hangs up if the call is still open, and removes its screen. */
export function closeCallSession(): void {
  useCallSession.getState().session?.hangUp();
  useCallSession.setState({ session: undefined });
}
