import { useTranslation } from 'react-i18next';

import type {
  InvitationRedemption,
  Member,
  MembershipRequest,
  MembershipStatus,
} from '@/lib/api/generated/madang.schemas';
import {
  approveMember,
  cancelMembershipRequest,
  listMembers,
  rejectMember,
  requestMembership,
} from '@/lib/api/generated/memberships';
import { redeemInvitation } from '@/lib/api/generated/invitations';
import { invalidateTopics } from '@/lib/api/query-client';

import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

/** Waits for the new profile, because the next route depends on it. */
const reloadProfile = (): Promise<void> => invalidateTopics(['profile']);

export function useRequestMembership(): ApiMutation<void, MembershipRequest> {
  return useApiMutation({ mutationFn: (input: MembershipRequest) => requestMembership(input).then(reloadProfile) });
}

export function useRedeemInvitation(): ApiMutation<void, InvitationRedemption> {
  return useApiMutation({ mutationFn: (input: InvitationRedemption) => redeemInvitation(input).then(reloadProfile) });
}

export function useCancelMembershipRequest(): ApiMutation<void> {
  return useApiMutation({ mutationFn: () => cancelMembershipRequest(), invalidates: ['profile'] });
}

export function useMembers(status: MembershipStatus, search: string): PagedQuery<Member> {
  return usePagedQuery({
    queryKey: ['members', status, search],
    fetchPage: (cursor) => listMembers({ status, search, cursor }),
  });
}

export function useApproveMember(): ApiMutation<void, string> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (id: string) => approveMember(id, {}),
    invalidates: ['members'],
    successMessage: t('members.approved'),
  });
}

export function useRejectMember(id: string): ApiMutation<void, string> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (reason: string) => rejectMember(id, { reason }),
    invalidates: ['members'],
    successMessage: t('members.rejected'),
  });
}
