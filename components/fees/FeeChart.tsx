import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Text, Touchable } from '@/components/ui';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { usePalette } from '@/lib/theme';
import { type ChartMonth, formatCompactAmount, NO_VALUE } from '@/lib/utils/fees';

const BAR_WIDTH = 30;
const MAX_BAR_HEIGHT = 92;
/** A month without a statement, or with a total of zero or less, keeps a baseline. */
const MIN_BAR_HEIGHT = 3;
/** Six labels share one row. Each bar's accessible label has the exact amount. */
const MAX_LABEL_SCALE = 1.2;

type Props = { months: ChartMonth[]; selectedMonth: string; onSelect: (month: string) => void };

export function FeeChart({ months, selectedMonth, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const palette = usePalette();
  const maxTotal = Math.max(1, ...months.map(({ total }) => total ?? 0));

  function renderBar({ month, total }: ChartMonth): ReactElement {
    const isSelected = month === selectedMonth;
    const height = Math.max(MIN_BAR_HEIGHT, ((total ?? 0) / maxTotal) * MAX_BAR_HEIGHT);
    const labelProps = {
      strong: isSelected,
      color: isSelected ? 'primary' : 'textSecondary',
      maxFontSizeMultiplier: MAX_LABEL_SCALE,
    } as const;
    return (
      <Touchable
        key={month}
        role="radio"
        aria-checked={isSelected}
        aria-label={`${formatter.formatMonth(month)}, ${total === undefined ? t('fees.noStatement') : formatter.formatAmount(total)}`}
        disabled={total === undefined}
        onPress={() => onSelect(month)}
        className="flex-1 items-center justify-end gap-1"
      >
        <Text tabular variant="micro" {...labelProps}>
          {total === undefined ? NO_VALUE : formatCompactAmount(total, formatter)}
        </Text>
        <Svg width={BAR_WIDTH} height={height}>
          <Rect
            width={BAR_WIDTH}
            height={height}
            rx={Math.min(8, height / 2)}
            fill={isSelected ? palette.primary : palette.skeleton}
          />
        </Svg>
        <Text variant="caption" {...labelProps}>
          {formatter.formatMonth(month, 'monthName')}
        </Text>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('fees.chooseMonth')} className="flex-row px-2 pb-4">
      {months.map(renderBar)}
    </View>
  );
}
