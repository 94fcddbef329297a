import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type {
  HouseholdTransferInput,
  MoveInDateInput,
  MoveInMonthInput,
  MoveOutInput,
  OwnHousehold,
} from '@/lib/api/generated/madang.schemas';
import {
  cancelHouseholdMoveOut,
  cancelMemberMoveOut,
  changeMoveInDate,
  endOwnMembership,
  moveOutHousehold,
  moveOutMember,
  transferHousehold,
} from '@/lib/api/generated/moveout';
import { declareMoveInMonth, getOwnHousehold } from '@/lib/api/generated/units';
import { invalidateTopics } from '@/lib/api/query-client';

import { type ApiMutation, useApiMutation } from './use-api-mutation';

export type MoveOutTarget = { kind: 'household' | 'member'; id: string };

export function useMoveOut({ kind, id }: MoveOutTarget): ApiMutation<void, MoveOutInput> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (input: MoveOutInput) =>
      kind === 'household' ? moveOutHousehold(id, input) : moveOutMember(id, input),
    invalidates: ['members'],
    successMessage: t('households.movedOut'),
  });
}

export function useCancelMoveOut({ kind, id }: MoveOutTarget): ApiMutation<void> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => (kind === 'household' ? cancelHouseholdMoveOut(id) : cancelMemberMoveOut(id)),
    invalidates: ['members'],
    successMessage: t('households.moveOutCancelled'),
  });
}

export function useTransferHousehold(id: string): ApiMutation<void, HouseholdTransferInput> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (input: HouseholdTransferInput) => transferHousehold(id, input),
    invalidates: ['members'],
    successMessage: t('households.transferred'),
  });
}

export function useChangeMoveInDate(id: string): ApiMutation<void, MoveInDateInput> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (input: MoveInDateInput) => changeMoveInDate(id, input),
    invalidates: ['members'],
    successMessage: t('common.saved'),
  });
}

export function useOwnHousehold(): UseQueryResult<OwnHousehold> {
  return useQuery({ queryKey: ['household'], queryFn: () => getOwnHousehold() });
}

export function useDeclareMoveInMonth(): ApiMutation<void, MoveInMonthInput> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (input: MoveInMonthInput) => declareMoveInMonth(input),
    invalidates: ['household', 'fees'],
    successMessage: t('common.saved'),
  });
}

export function useEndOwnMembership(): ApiMutation<void> {
  return useApiMutation({ mutationFn: () => endOwnMembership().then(() => invalidateTopics(['profile'])) });
}
