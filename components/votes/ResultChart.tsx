import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Badge, Callout, Card, StatStrip, Text } from '@/components/ui';
import type { Vote, VoteResult } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { usePalette } from '@/lib/theme';

import { countBallots, formatBallotCount, formatPercent, getOptionOutcome } from './labels';

const BAR_HEIGHT = 12;
const outcomeTones = { selected: 'primary', tie: 'warning', mostVotes: 'neutral' } as const;

type BarProps = { label: string; count: number; total: number; outcome: ReturnType<typeof getOptionOutcome> };

function ResultBar({ label, count, total, outcome }: BarProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const percent = formatPercent(count, total);
  const shape = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  return (
    <View accessible className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink flex-row flex-wrap items-center gap-x-2">
          <Text strong={outcome !== undefined} className="shrink">
            {label}
          </Text>
          {outcome && <Badge tone={outcomeTones[outcome]} label={t(`votes.${outcome}`)} />}
        </View>
        <Text tabular variant="secondary">
          <Text strong tabular variant="secondary" color="text">
            {percent}
          </Text>
          {` ${formatBallotCount(useFormatter(), count)}`}
        </Text>
      </View>
      <Svg aria-hidden width="100%" height={BAR_HEIGHT}>
        <Rect {...shape} width="100%" fill={palette.surfaceMuted} />
        <Rect {...shape} width={percent} fill={outcome ? palette.primary : palette.borderStrong} />
      </Svg>
    </View>
  );
}

export function ResultChart({ vote, result }: { vote: Vote; result: VoteResult }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const stats = [
    { label: t('votes.channels.app'), count: vote.appBallotCount },
    { label: t('votes.channels.paper'), count: vote.paperBallotCount },
    ...(result.invalidCount > 0 ? [{ label: t('votes.invalid'), count: result.invalidCount }] : []),
  ];
  return (
    <Card flush>
      <View className="gap-4 p-4">
        <Text role="heading" variant="section">
          {t('votes.result')}
        </Text>
        {result.leadingIndexes.length > 1 && (
          <Callout tone="warning" icon="scale-balance" message={t('votes.tieMessage')} />
        )}
        {result.leadingIndexes.length === 0 && <Callout tone="neutral" message={t('votes.noValidBallots')} />}
        {vote.options.map((option, index) => (
          <ResultBar
            key={option}
            label={option}
            count={result.counts[index] ?? 0}
            total={countBallots(vote)}
            outcome={getOptionOutcome(result, index)}
          />
        ))}
      </View>
      <StatStrip stats={stats.map(({ label, count }) => ({ label, value: formatBallotCount(formatter, count) }))} />
    </Card>
  );
}
