import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { DarkModal } from '@/components/ui/DarkModal';
import type { CallSession } from '@/lib/calls/call-session';
import { isOpenPhase } from '@/lib/calls/call-state';
import { closeCallSession, useCallSession } from '@/lib/calls/call-store';
import { useIncomingCall } from '@/lib/hooks/use-calls';
import { useProfile } from '@/lib/hooks/use-profile';

import { FinishedCall } from './FinishedCall';
import { IncomingCall } from './IncomingCall';
import { OpenCall } from './OpenCall';
import { useCallBack } from './use-call-back';

function SessionScreen({ session, onCallAgain }: { session: CallSession; onCallAgain: () => void }): ReactElement {
  const phase = useStore(session.store, (state) => state.phase);
  if (isOpenPhase(phase)) return <OpenCall session={session} />;
  return <FinishedCall call={session.call} phase={phase} onCallAgain={onCallAgain} />;
}

function CallScreens(): ReactElement | null {
  const { t } = useTranslation();
  const session = useCallSession((state) => state.session);
  const incomingCall = useIncomingCall();
  const callBack = useCallBack();
  // The query can still hold a call that this phone has declined or accepted.
  const [handledCallId, setHandledCallId] = useState<string>();
  if (session && session.call.id === incomingCall?.id && handledCallId !== incomingCall.id)
    setHandledCallId(incomingCall.id);
  const ringingCall = incomingCall?.id === handledCallId ? undefined : incomingCall;

  // Sign-out and the end of the membership unmount the overlay.
  useEffect(() => closeCallSession, []);

  function callAgain({ call }: CallSession): void {
    closeCallSession();
    callBack(call, call.video);
  }

  function closeOutcome(): void {
    if (session && !isOpenPhase(session.store.getState().phase)) closeCallSession();
  }

  if (!ringingCall && !session) return null;
  return (
    <DarkModal label={t('calls.title')} onRequestClose={closeOutcome}>
      {ringingCall ? (
        <IncomingCall key={ringingCall.id} call={ringingCall} onDismiss={setHandledCallId} />
      ) : (
        session && <SessionScreen key={session.call.id} session={session} onCallAgain={() => callAgain(session)} />
      )}
    </DarkModal>
  );
}

/** Shows an incoming or running call above every screen. */
export function CallOverlay(): ReactElement | null {
  return ['resident', 'guard', 'manager'].includes(useProfile().access) ? <CallScreens /> : null;
}
