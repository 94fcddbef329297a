import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type {
  ListVotesPhase,
  ListVoteVotersParams,
  Vote,
  VoteBallot,
  VoteInput,
  VotePaperCountInput,
  VoteRecord,
  VoteSummary,
  VoteVoter,
} from '@/lib/api/generated/madang.schemas';
import {
  castBallot,
  closeVote,
  confirmPaperCount,
  createVote,
  deleteVote,
  getVote,
  getVoteRecord,
  listVotes,
  listVoteVoters,
  publishVote,
  recordPaperBallot,
  submitPaperCount,
  undoPaperBallot,
  unpublishVote,
  updateVote,
} from '@/lib/api/generated/votes';

import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

const invalidates = ['votes'];

export function useVotes(phase: ListVotesPhase): PagedQuery<VoteSummary> {
  return usePagedQuery({ queryKey: ['votes', 'list', phase], fetchPage: (cursor) => listVotes({ phase, cursor }) });
}

/** Not persisted: the response holds the household's choice, which must not stay on the phone. */
export function useVote(id: string): UseQueryResult<Vote> {
  return useQuery({ queryKey: ['votes', 'detail', id], queryFn: () => getVote(id) });
}

export function useVoteRecord(id: string): UseQueryResult<{ vote: Vote; record: VoteRecord }> {
  return useQuery({
    queryKey: ['voteRecord', id],
    queryFn: async () => {
      const [vote, record] = await Promise.all([getVote(id), getVoteRecord(id)]);
      return { vote, record };
    },
  });
}

export function useVoters(id: string, filter: ListVoteVotersParams): PagedQuery<VoteVoter> {
  return usePagedQuery({
    queryKey: ['votes', 'voters', id, filter],
    fetchPage: (cursor) => listVoteVoters(id, { ...filter, cursor }),
  });
}

export function useCastBallot(id: string): ApiMutation<VoteBallot, number> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (optionIndex: number) => castBallot(id, { optionIndex }),
    invalidates,
    successMessage: t('votes.recorded'),
  });
}

/** Creates a draft, or updates the vote with `id`. */
export function useSaveVote(id?: string): ApiMutation<Vote, VoteInput> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (input: VoteInput) => (id ? updateVote(id, input) : createVote(input)),
    invalidates,
    successMessage: t('common.saved'),
  });
}

export function useDeleteVote(): ApiMutation<void, string> {
  const { t } = useTranslation();
  return useApiMutation({ mutationFn: deleteVote, invalidates, successMessage: t('common.deleted') });
}

export function usePublishVote(): ApiMutation<void, string> {
  const { t } = useTranslation();
  return useApiMutation({ mutationFn: publishVote, invalidates, successMessage: t('votes.published') });
}

export function useUnpublishVote(): ApiMutation<void, string> {
  return useApiMutation({ mutationFn: unpublishVote, invalidates });
}

export function useCloseVote(): ApiMutation<void, string> {
  const { t } = useTranslation();
  return useApiMutation({ mutationFn: closeVote, invalidates, successMessage: t('votes.closed') });
}

/** Undoes the paper ballot of a voter who has one, and records one otherwise. */
export function useTogglePaperBallot(): ApiMutation<void, VoteVoter> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: ({ id, channel }: VoteVoter) => (channel === 'paper' ? undoPaperBallot(id) : recordPaperBallot(id)),
    invalidates,
    successMessage: t('common.saved'),
  });
}

export function useSendPaperCount(id: string, isConfirmation: boolean): ApiMutation<void, VotePaperCountInput> {
  const { t } = useTranslation();
  const sendCount = isConfirmation ? confirmPaperCount : submitPaperCount;
  return useApiMutation({
    mutationFn: (input: VotePaperCountInput) => sendCount(id, input),
    invalidates,
    successMessage: t('votes.count.submitted'),
  });
}
