import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type IconName, Row, RowGroup } from '@/components/ui';
import type { FeeLine } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { getDifferenceTone, listMainChanges } from '@/lib/utils/fees';

const lineIcons: { pattern: RegExp; icon: IconName }[] = [
  { pattern: /난방|급탕|가스/, icon: 'radiator' },
  { pattern: /전기|전력/, icon: 'lightning-bolt-outline' },
  { pattern: /수도/, icon: 'water-outline' },
  { pattern: /주차/, icon: 'car-outline' },
];

function getLineIcon(label: string, difference: number): IconName {
  return (
    lineIcons.find(({ pattern }) => pattern.test(label))?.icon ?? (difference > 0 ? 'trending-up' : 'trending-down')
  );
}

/** Explains the difference from the previous month. */
export function MainChanges({ lines }: { lines: FeeLine[] }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const changes = listMainChanges(lines);
  if (changes.length === 0) return null;
  return (
    <RowGroup>
      {changes.map(({ label, amount, difference }) => {
        const previousAmount = amount - difference;
        // A growing discount lowers the bill, but the line itself has increased.
        const hasIncreased = amount <= 0 && previousAmount <= 0 ? difference < 0 : difference > 0;
        return (
          <Row
            key={label}
            icon={getLineIcon(label, difference)}
            tone={getDifferenceTone(difference)}
            title={t(hasIncreased ? 'fees.increased' : 'fees.decreased', {
              label,
              amount: formatter.formatAmount(Math.abs(difference)),
            })}
            subtitle={`${formatter.formatAmount(previousAmount)} → ${formatter.formatAmount(amount)}`}
          />
        );
      })}
    </RowGroup>
  );
}
