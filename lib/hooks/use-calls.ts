import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/lib/adapters';
import {
  acceptCall,
  getCallAvailability,
  getIncomingCall,
  issueIntercomSecret,
  listCalls,
  listIntercoms,
  revokeIntercomSecret,
  startCall,
} from '@/lib/api/generated/calls';
import type { Call, CallAvailability, CallInput, Intercom, IntercomSecret } from '@/lib/api/generated/madang.schemas';
import { invalidateTopics } from '@/lib/api/query-client';
import { openCallSession } from '@/lib/calls/call-store';
import { usesCamera } from '@/lib/calls/local-media';

import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';
import { usePermission } from './use-permission';

const AVAILABILITY_INTERVAL_MS = 60_000;

export function useCallHistory(): PagedQuery<Call> {
  return usePagedQuery({ queryKey: ['calls', 'history'], fetchPage: (cursor) => listCalls({ cursor }) });
}

/** It is refetched on each live event, on reconnection and when the app returns to the front. */
export function useIncomingCall(): Call | undefined {
  return useQuery({ queryKey: ['calls', 'incoming'], queryFn: () => getIncomingCall(), staleTime: 0 }).data?.call;
}

export function useCallAvailability(): UseQueryResult<CallAvailability> {
  return useQuery({
    queryKey: ['callAvailability'],
    queryFn: () => getCallAvailability(),
    refetchInterval: AVAILABILITY_INTERVAL_MS,
  });
}

/** Asks for the permissions that are still undetermined. A refusal limits the call and does not stop it. */
export function useStartCall(): ApiMutation<void, Omit<CallInput, 'id'>> {
  const adapters = useAdapters();
  const microphone = usePermission('microphone');
  const camera = usePermission('camera');
  return useApiMutation({
    mutationFn: async (input: Omit<CallInput, 'id'>) => {
      if (microphone.status === 'undetermined') await microphone.request();
      if (input.video && camera.status === 'undetermined') await camera.request();
      openCallSession(adapters, await startCall({ ...input, id: randomUUID() }));
    },
    invalidates: ['calls'],
  });
}

/** The incoming call screen explains the permissions, so the system asks for them directly. */
export function useAcceptCall(): ApiMutation<void, Call> {
  const adapters = useAdapters();
  return useApiMutation({
    mutationFn: async (call: Call) => {
      const { microphone, camera } = adapters.permissions;
      for (const permission of usesCamera(call) ? [microphone, camera] : [microphone]) {
        if ((await permission.getStatus()) === 'undetermined') await permission.request();
      }
      void invalidateTopics(['permissions']);
      openCallSession(adapters, await acceptCall(call.id));
    },
    invalidates: ['calls'],
  });
}

export function useIntercoms(): UseQueryResult<Intercom[]> {
  return useQuery({ queryKey: ['intercoms'], queryFn: async () => (await listIntercoms()).items, staleTime: 0 });
}

export function useIssueIntercomSecret(): ApiMutation<IntercomSecret, string> {
  return useApiMutation({ mutationFn: issueIntercomSecret, invalidates: ['intercoms'] });
}

export function useRevokeIntercomSecret(): ApiMutation<void, string> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: revokeIntercomSecret,
    invalidates: ['intercoms'],
    successMessage: t('calls.intercoms.revoked'),
  });
}
