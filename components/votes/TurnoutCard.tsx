import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Badge, Card, Text } from '@/components/ui';
import type { Vote } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useLargeText } from '@/lib/hooks/use-large-text';
import { usePalette } from '@/lib/theme';
import { joinClasses } from '@/lib/utils/class-names';

import { countBallots, formatPercent, formatThreshold, formatTurnout } from './labels';

const RING_SIZE = 108;
const STROKE_WIDTH = 11;
const CENTER = RING_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

function TurnoutRing({ ballotCount, eligibleCount }: { ballotCount: number; eligibleCount: number }): ReactElement {
  const palette = usePalette();
  const circle = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
  return (
    <View className="items-center justify-center" style={{ width: RING_SIZE, height: RING_SIZE }}>
      <Svg aria-hidden width={RING_SIZE} height={RING_SIZE} style={{ position: 'absolute' }}>
        <Circle {...circle} stroke={palette.surfaceMuted} />
        {ballotCount > 0 && (
          <Circle
            {...circle}
            stroke={palette.primary}
            strokeLinecap="round"
            strokeDasharray={`${(CIRCUMFERENCE * ballotCount) / eligibleCount} ${CIRCUMFERENCE}`}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <Text tabular variant="title" style={{ fontSize: 21 }} maxFontSizeMultiplier={1}>
        {formatPercent(ballotCount, eligibleCount)}
      </Text>
    </View>
  );
}

export function TurnoutCard({ vote }: { vote: Vote }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isLargeText = useLargeText();
  const percent = formatPercent(countBallots(vote), vote.eligibleCount);
  const threshold = formatThreshold(vote);
  const resultTone = vote.result?.thresholdMet ? 'success' : 'danger';
  return (
    <Card flush className={joinClasses('p-4', isLargeText ? 'gap-3' : 'flex-row items-center gap-5')}>
      <TurnoutRing ballotCount={countBallots(vote)} eligibleCount={vote.eligibleCount} />
      <View className={joinClasses('items-start gap-1', !isLargeText && 'flex-1')}>
        <Text variant="caption">{isLargeText ? t('votes.turnoutPercent', { percent }) : t('votes.turnout')}</Text>
        <Text tabular variant="section">
          {formatTurnout(formatter, vote.scope, countBallots(vote), vote.eligibleCount)}
        </Text>
        {threshold &&
          (vote.result ? <Badge tone={resultTone} label={threshold} /> : <Text variant="caption">{threshold}</Text>)}
      </View>
    </Card>
  );
}
