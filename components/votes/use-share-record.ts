import { useAdapters } from '@/lib/adapters';
import type { Vote } from '@/lib/api/generated/madang.schemas';
import { getVoteRecord } from '@/lib/api/generated/votes';
import { type ApiMutation, useApiMutation } from '@/lib/hooks/use-api-mutation';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useProfile } from '@/lib/hooks/use-profile';
import { i18n } from '@/lib/i18n';

import { buildRecordDocument } from './record-document';

export function useShareRecord(): ApiMutation<void, Vote> {
  const { files } = useAdapters();
  const formatter = useFormatter();
  const complexName = useProfile().membership?.complex.name ?? '';

  return useApiMutation({
    mutationFn: async (vote: Vote) => {
      const html = buildRecordDocument(formatter, complexName, vote, await getVoteRecord(vote.id));
      await files.shareHtmlAsPdf({ name: i18n.t('votes.record.title'), html });
    },
  });
}
