import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { redeemInvitation } from '@/lib/api/generated/invitations';
import type {
  InvitationRedemption,
  Member,
  MemberApprovalInput,
  MemberCounts,
  MemberFilter,
  MemberRelation,
  MembershipRequest,
} from '@/lib/api/generated/madang.schemas';
import {
  approveMember,
  approveMembers,
  cancelMembershipRequest,
  confirmDeclaredRelations,
  confirmMemberRelation,
  getMember,
  getMemberCounts,
  listMembers,
  rejectMember,
  requestMembership,
} from '@/lib/api/generated/memberships';
import { invalidateTopics } from '@/lib/api/query-client';
import { showBanner } from '@/lib/utils/banner';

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

export function useMembers(status: MemberFilter, search: string): PagedQuery<Member> {
  return usePagedQuery({
    queryKey: ['members', 'list', status, search],
    fetchPage: (cursor) => listMembers({ status, search, cursor, limit: 50 }),
  });
}

export function useMemberCounts(): UseQueryResult<MemberCounts> {
  return useQuery({ queryKey: ['members', 'counts'], queryFn: () => getMemberCounts() });
}

export function useMember(id: string): UseQueryResult<Member> {
  return useQuery({ queryKey: ['members', 'detail', id], queryFn: () => getMember(id) });
}

export function useApproveMember(id: string): ApiMutation<void, MemberApprovalInput> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (input: MemberApprovalInput) => approveMember(id, input),
    invalidates: ['members'],
    successMessage: t('members.approved'),
  });
}

export function useApproveMembers(): ApiMutation<void, string[]> {
  const { t } = useTranslation();
  async function approveSelection(ids: string[]): Promise<void> {
    const { approvedCount, skippedCount } = await approveMembers({ ids });
    if (skippedCount > 0) showBanner('warning', t('members.bulkSkipped', { approvedCount, skippedCount }));
    else showBanner('success', t('members.bulkApproved', { count: approvedCount }));
  }
  return useApiMutation({ mutationFn: approveSelection, invalidates: ['members'] });
}

export function useRejectMember(id: string): ApiMutation<void, string> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (reason: string) => rejectMember(id, { reason }),
    invalidates: ['members'],
    successMessage: t('members.rejected'),
  });
}

export function useConfirmRelation(id: string): ApiMutation<void, MemberRelation> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (relation: MemberRelation) => confirmMemberRelation(id, { relation }),
    invalidates: ['members'],
    successMessage: t('members.relationConfirmed'),
  });
}

export function useConfirmDeclaredRelations(): ApiMutation<void, string[]> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (ids: string[]) => confirmDeclaredRelations({ ids }),
    invalidates: ['members'],
    successMessage: t('members.relationConfirmed'),
  });
}
