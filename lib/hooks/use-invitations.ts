import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/lib/adapters';
import {
  getStaff,
  inviteBuilding,
  inviteHousehold,
  inviteStaffMember,
  revokeStaffInvitation,
} from '@/lib/api/generated/invitations';
import type {
  BuildingInvitationInput,
  HouseholdInvitationBatch,
  IssuedStaffInvitation,
  StaffOverview,
  StaffRole,
} from '@/lib/api/generated/madang.schemas';
import { removeStaffMember } from '@/lib/api/generated/moveout';
import { showBanner } from '@/lib/utils/banner';
import { buildInvitationLetters } from '@/lib/utils/invitation-letters';

import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { useFormatter } from './use-formatter';
import { useProfile } from './use-profile';

export function useInviteBuilding(): ApiMutation<HouseholdInvitationBatch, BuildingInvitationInput> {
  return useApiMutation({
    mutationFn: (input: BuildingInvitationInput) => inviteBuilding(input),
    invalidates: ['audit'],
  });
}

export function useInviteHousehold(id: string): ApiMutation<HouseholdInvitationBatch> {
  return useApiMutation({ mutationFn: () => inviteHousehold(id), invalidates: ['audit'] });
}

/** Opens the share sheet with one page for each code. */
export function usePrintInvitations(): ApiMutation<void, HouseholdInvitationBatch> {
  const { t } = useTranslation();
  const { files } = useAdapters();
  const formatter = useFormatter();
  const complexName = useProfile().membership?.complex.name ?? '';
  async function shareLetters(batch: HouseholdInvitationBatch): Promise<void> {
    const name = `${t('invitations.title')} ${batch.items[0]?.unit.building}`;
    try {
      await files.shareHtmlAsPdf({ name, html: buildInvitationLetters(batch, complexName, formatter) });
    } catch (error) {
      showBanner('danger', t('invitations.printFailed'));
      throw error;
    }
  }
  return useApiMutation({ mutationFn: shareLetters, showsOwnError: true });
}

export function useStaff(): UseQueryResult<StaffOverview> {
  return useQuery({ queryKey: ['members', 'staff'], queryFn: () => getStaff() });
}

export function useInviteStaffMember(): ApiMutation<IssuedStaffInvitation, StaffRole> {
  return useApiMutation({ mutationFn: (role: StaffRole) => inviteStaffMember({ role }), invalidates: ['members'] });
}

export function useRevokeStaffInvitation(id: string): ApiMutation<void> {
  return useApiMutation({ mutationFn: () => revokeStaffInvitation(id), invalidates: ['members'] });
}

export function useRemoveStaffMember(id: string): ApiMutation<void> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => removeStaffMember(id),
    invalidates: ['members', 'profile'],
    successMessage: t('office.staff.removed'),
  });
}
