import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Text, Touchable } from '@/components/ui';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useLargeText } from '@/lib/hooks/use-large-text';
import { usePalette } from '@/lib/theme';
import { type ChartMonth, formatCompactAmount, NO_VALUE } from '@/lib/utils/fees';

const COLUMN_WIDTH = 30;
const MAX_COLUMN_HEIGHT = 92;
const ROW_BAR_HEIGHT = 12;
/** A month without a statement, or with a total of zero or less, keeps a baseline. */
const MIN_BAR_RATIO = 0.03;
/** Six columns share one row. Text that is larger still gets the rows instead. */
const MAX_COLUMN_LABEL_SCALE = 1.15;

type BarProps = ChartMonth & { ratio: number; fill: string; label: { strong: boolean; color?: 'primary' } };

function ColumnBar({ month, total, ratio, fill, label }: BarProps): ReactElement {
  const formatter = useFormatter();
  const height = ratio * MAX_COLUMN_HEIGHT;
  return (
    <>
      <Text tabular variant="micro" maxFontSizeMultiplier={MAX_COLUMN_LABEL_SCALE} {...label}>
        {total === undefined ? NO_VALUE : formatCompactAmount(total, formatter)}
      </Text>
      <Svg width={COLUMN_WIDTH} height={height}>
        <Rect width={COLUMN_WIDTH} height={height} rx={Math.min(8, height / 2)} fill={fill} />
      </Svg>
      <Text variant="caption" {...label}>
        {formatter.formatMonth(month, 'monthName')}
      </Text>
    </>
  );
}

function RowBar({ month, total, ratio, fill, label }: BarProps): ReactElement {
  const formatter = useFormatter();
  return (
    <>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" {...label}>
          {formatter.formatMonth(month, 'monthName')}
        </Text>
        <Text tabular variant="caption" {...label}>
          {total === undefined ? NO_VALUE : formatter.formatAmount(total)}
        </Text>
      </View>
      <Svg width="100%" height={ROW_BAR_HEIGHT}>
        <Rect width={`${ratio * 100}%`} height={ROW_BAR_HEIGHT} rx={ROW_BAR_HEIGHT / 2} fill={fill} />
      </Svg>
    </>
  );
}

type Props = { months: ChartMonth[]; selectedMonth: string; onSelect: (month: string) => void };

/** Columns, or with large text one row a month. Each bar's accessible label has the exact amount. */
export function FeeChart({ months, selectedMonth, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const palette = usePalette();
  const isLargeText = useLargeText();
  const Bar = isLargeText ? RowBar : ColumnBar;
  const maxTotal = Math.max(1, ...months.map(({ total }) => total ?? 0));

  function renderBar({ month, total }: ChartMonth): ReactElement {
    const isSelected = month === selectedMonth;
    return (
      <Touchable
        key={month}
        role="radio"
        aria-checked={isSelected}
        aria-label={`${formatter.formatMonth(month)}, ${total === undefined ? t('fees.noStatement') : formatter.formatAmount(total)}`}
        disabled={total === undefined}
        onPress={() => onSelect(month)}
        className={isLargeText ? 'min-h-12 justify-center gap-1' : 'flex-1 items-center justify-end gap-1'}
      >
        <Bar
          month={month}
          total={total}
          ratio={Math.max(MIN_BAR_RATIO, (total ?? 0) / maxTotal)}
          fill={isSelected ? palette.primary : palette.skeleton}
          label={{ strong: isSelected, color: isSelected ? 'primary' : undefined }}
        />
      </Touchable>
    );
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('fees.chooseMonth')}
      className={isLargeText ? 'gap-2 px-4 pb-4' : 'flex-row px-2 pb-4'}
    >
      {months.map(renderBar)}
    </View>
  );
}
