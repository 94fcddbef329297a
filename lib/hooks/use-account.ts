import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { deleteAccount } from '@/lib/api/generated/accountdeletion';
import { listLoginSessions, revokeLoginSession } from '@/lib/api/generated/loginsessions';
import type {
  AccountDeletionInput,
  LoginSession,
  SupportTicket,
  SupportTicketInput,
} from '@/lib/api/generated/madang.schemas';
import { removeProfilePhoto, setProfilePhoto } from '@/lib/api/generated/profile';
import { createSupportTicket, listSupportTickets } from '@/lib/api/generated/support';
import { clearSession } from '@/lib/api/session';

import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

/** Takes the URL of an uploaded photo, or undefined to remove the photo. */
export function useChangeProfilePhoto(): ApiMutation<void, string | undefined> {
  return useApiMutation({
    mutationFn: (url: string | undefined) => (url ? setProfilePhoto({ url }) : removeProfilePhoto()),
    invalidates: ['profile', 'household'],
  });
}

export function useLoginSessions(): UseQueryResult<LoginSession[]> {
  return useQuery({
    queryKey: ['loginSessions'],
    queryFn: async () => (await listLoginSessions()).items,
    staleTime: 0,
  });
}

export function useRevokeLoginSession(id: string): ApiMutation<void> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => revokeLoginSession(id),
    invalidates: ['loginSessions'],
    successMessage: t('my.devices.signedOut'),
  });
}

export function useSupportTickets(): PagedQuery<SupportTicket> {
  return usePagedQuery({ queryKey: ['support'], fetchPage: (cursor) => listSupportTickets({ cursor }) });
}

export function useCreateSupportTicket(): ApiMutation<void, SupportTicketInput> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (input: SupportTicketInput) => createSupportTicket(input),
    invalidates: ['support'],
    successMessage: t('my.support.sent'),
  });
}

export function useDeleteAccount(): ApiMutation<void, AccountDeletionInput> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (input: AccountDeletionInput) => deleteAccount(input).then(clearSession),
    successMessage: t('my.deletion.done'),
  });
}
