import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, MonthSelector, QueryState, Screen, StateCard, useDialogs } from '@/components/ui';
import type { FeeHistory } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { shiftMonth } from '@/lib/utils/dates';
import { CHART_MONTH_COUNT, isMonth, isMonthLoaded } from '@/lib/utils/fees';

import { FeeSkeleton } from './FeeSkeleton';
import { StatementView } from './StatementView';

type HistoryQuery = UseInfiniteQueryResult<FeeHistory>;

/** Loads earlier pages until they include `month` and the months of its chart. */
function useLoadChartMonths({ data, fetchStatus, isError, fetchNextPage }: HistoryQuery, month?: string): void {
  useEffect(() => {
    if (!data || !month || fetchStatus !== 'idle' || isError) return;
    if (!isMonthLoaded(data, shiftMonth(month, 1 - CHART_MONTH_COUNT))) void fetchNextPage();
  }, [data, month, fetchStatus, isError, fetchNextPage]);
}

type MonthProps = { history: FeeHistory; month: string; onMonthChange: (month: string) => void };

function MonthListButton({ history: { statements, nextCursor }, month, onMonthChange }: MonthProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { showActions } = useDialogs();

  function showMonths(): void {
    const months = statements.map(({ summary }) => ({
      label: formatter.formatMonth(summary.month),
      description: formatter.formatAmount(summary.total),
      isSelected: summary.month === month,
      onPress: () => onMonthChange(summary.month),
    }));
    const earlier = {
      label: t('fees.earlierMonths'),
      onPress: () => onMonthChange(shiftMonth(statements.at(-1)?.summary.month ?? month, -1)),
    };
    showActions({ title: t('fees.chooseMonth'), actions: nextCursor ? [...months, earlier] : months });
  }

  return <IconButton icon="calendar-month-outline" label={t('fees.chooseMonth')} onPress={showMonths} />;
}

type Props = {
  query: HistoryQuery;
  /** A route parameter. The latest month is shown when it is not a month. */
  month?: string;
  onMonthChange: (month: string) => void;
  /** Shown only while there is no statement, unless `showsTitle` is set. */
  title: string;
  showsTitle?: boolean;
  empty: { title: string; message: string };
  /** Follows the statement. */
  children: ReactNode;
};

export function StatementScreen(props: Props): ReactElement {
  const { query, onMonthChange, title, showsTitle, empty, children } = props;
  const history = query.data;
  const latestMonth = history?.statements[0]?.summary.month;
  const month = isMonth(props.month) ? props.month : latestMonth;
  useLoadChartMonths(query, month);

  if (!history || !latestMonth || !month) {
    return (
      <Screen title={title} onRefresh={query.refetch}>
        <QueryState query={query} skeleton={<FeeSkeleton hasChart />}>
          {() => <StateCard icon="receipt-text-outline" tone="warning" {...empty} />}
        </QueryState>
      </Screen>
    );
  }

  return (
    <Screen
      title={showsTitle ? title : undefined}
      onRefresh={query.refetch}
      headerCenter={
        <View className="-mx-2">
          <MonthSelector
            month={month}
            onMonthChange={onMonthChange}
            minMonth={history.nextCursor ? undefined : history.statements.at(-1)?.summary.month}
            maxMonth={latestMonth}
          />
        </View>
      }
      actions={<MonthListButton history={history} month={month} onMonthChange={onMonthChange} />}
    >
      <QueryState
        query={{ ...query, data: isMonthLoaded(history, month) ? history : undefined }}
        skeleton={<FeeSkeleton hasChart />}
      >
        {() => <StatementView history={history} month={month} onMonthChange={onMonthChange} />}
      </QueryState>
      {children}
    </Screen>
  );
}
