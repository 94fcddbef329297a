import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, ProgressBar, Text } from '@/components/ui';
import type { VoteStatus, VoteSummary } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useProfile } from '@/lib/hooks/use-profile';
import type { Tone } from '@/lib/theme';

import { formatByline, formatPercent, formatTurnout } from './labels';

const statusTones: Record<VoteStatus, Tone> = {
  draft: 'neutral',
  scheduled: 'info',
  open: 'success',
  counting: 'warning',
  closed: 'primary',
};

function VoteBadge({ vote: { status, hasVoted, ineligibility } }: { vote: VoteSummary }): ReactElement {
  const { t } = useTranslation();
  const isManager = useProfile().access === 'manager';
  if (isManager || status !== 'open') return <Badge tone={statusTones[status]} label={t(`votes.statuses.${status}`)} />;
  if (ineligibility) return <Badge tone="neutral" label={t('votes.notEligible')} />;
  return <Badge tone={hasVoted ? 'success' : 'warning'} label={t(hasVoted ? 'votes.voted' : 'votes.notVoted')} />;
}

export function VoteCard({ vote }: { vote: VoteSummary }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { status, ballotCount, eligibleCount } = vote;
  return (
    <Card onPress={() => router.push(`/votes/${vote.id}`)}>
      <View className="items-start gap-0.5">
        <VoteBadge vote={vote} />
        <Text variant="section" className="pt-1">
          {vote.title}
        </Text>
        <Text variant="caption">{formatByline(formatter, vote)}</Text>
      </View>
      {status !== 'draft' && status !== 'scheduled' && (
        <View className="gap-2">
          <ProgressBar
            value={ballotCount}
            max={eligibleCount}
            label={t('votes.turnout')}
            tone={status === 'open' ? 'primary' : 'neutral'}
          />
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text strong tabular variant="caption" color="text">
              {t('votes.turnoutPercent', { percent: formatPercent(ballotCount, eligibleCount) })}
            </Text>
            <Text tabular variant="caption">
              {formatTurnout(formatter, vote.scope, ballotCount, eligibleCount)}
            </Text>
          </View>
        </View>
      )}
    </Card>
  );
}
