import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout, RowGroup, Section, StateCard, Text } from '@/components/ui';
import type { FeeHistory } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { toneColors } from '@/lib/theme';
import { findStatement, formatSigned, getDifferenceTone, isMonthLoaded, listChartMonths } from '@/lib/utils/fees';

import { AmountRow } from './AmountRow';
import { MainChanges } from './MainChanges';
import { PaymentSection } from './PaymentSection';
import { TotalCard } from './TotalCard';

type Props = { history: FeeHistory; month: string; onMonthChange: (month: string) => void };

/** One month of a history that has at least one statement. */
export function StatementView({ history, month, onMonthChange }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { statements, bankAccount } = history;
  const statement = findStatement(statements, month);
  if (!statement) {
    const action = { label: t('fees.showLatest'), onPress: () => onMonthChange(statements[0]?.summary.month ?? month) };
    return (
      <StateCard
        icon="receipt-text-outline"
        tone="neutral"
        title={t('fees.noStatementForMonth')}
        message={t('fees.noStatementHint')}
        action={action}
      />
    );
  }
  const { summary, lines, correctionReason, moveInMonth, arrears = 0 } = statement;
  const chartMonths = listChartMonths(statements, month).filter((bar) => isMonthLoaded(history, bar.month));
  return (
    <>
      {summary.corrected && (
        <Callout icon="pencil-outline" message={t('fees.correctedNotice', { reason: correctionReason })} />
      )}
      <TotalCard statement={statement} chartMonths={chartMonths} onMonthChange={onMonthChange} />
      {arrears > 0 && (
        <Callout
          tone="danger"
          icon="alert-circle-outline"
          message={t('fees.arrearsNotice', { amount: formatter.formatAmount(arrears) })}
        />
      )}
      {moveInMonth && <Callout icon="home-import-outline" message={t('fees.moveInMonth')} />}
      <MainChanges lines={lines} />
      <Section title={t('fees.lines')}>
        <RowGroup>
          {lines.map(({ label, amount, difference }) => (
            <AmountRow key={label} label={label} amount={amount}>
              {difference ? (
                <Text tabular variant="caption" color={toneColors[getDifferenceTone(difference)].foreground}>
                  {formatSigned(difference, formatter)}
                </Text>
              ) : null}
            </AmountRow>
          ))}
          <AmountRow isTotal label={t('fees.total')} amount={summary.total} />
        </RowGroup>
      </Section>
      <PaymentSection statement={statement} bankAccount={bankAccount} />
    </>
  );
}
