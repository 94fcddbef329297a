import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  IconButton,
  MonthSelector,
  QueryState,
  Screen,
  Skeleton,
  SkeletonRows,
  StateCard,
  useDialogs,
} from '@/components/ui';
import type { QueryLike } from '@/components/ui/QueryState';
import type { FeeHistory } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { isMonth } from '@/lib/utils/fees';

import { StatementView } from './StatementView';

const SKELETON_BAR_CLASSES = ['h-16', 'h-24', 'h-20', 'h-14', 'h-16', 'h-20'];

function StatementSkeleton(): ReactElement {
  return (
    <>
      <Card>
        <Skeleton className="h-4 w-24" />
        <Skeleton className="h-9 w-44" />
        <View className="flex-row items-end justify-around pt-6">
          {SKELETON_BAR_CLASSES.map((heightClass, index) => (
            <Skeleton key={index} className={`w-8 ${heightClass}`} />
          ))}
        </View>
      </Card>
      <SkeletonRows />
    </>
  );
}

type Props = {
  query: QueryLike<FeeHistory>;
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

export function StatementScreen({
  query,
  month: requestedMonth,
  onMonthChange,
  title,
  showsTitle,
  empty,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { showActions } = useDialogs();
  const summaries = query.data?.statements.map(({ summary }) => summary) ?? [];
  const latestMonth = summaries[0]?.month;
  const month = isMonth(requestedMonth) ? requestedMonth : latestMonth;

  if (!query.data || !latestMonth || !month) {
    return (
      <Screen title={title} onRefresh={query.refetch}>
        <QueryState query={query} skeleton={<StatementSkeleton />}>
          {() => <StateCard icon="receipt-text-outline" tone="warning" {...empty} />}
        </QueryState>
      </Screen>
    );
  }

  const monthActions = summaries.map((summary) => ({
    label: formatter.formatMonth(summary.month),
    description: formatter.formatAmount(summary.total),
    isSelected: summary.month === month,
    onPress: () => onMonthChange(summary.month),
  }));
  return (
    <Screen
      title={showsTitle ? title : undefined}
      onRefresh={query.refetch}
      headerCenter={
        <View className="-mx-2">
          <MonthSelector
            month={month}
            onMonthChange={onMonthChange}
            minMonth={summaries.at(-1)?.month}
            maxMonth={latestMonth}
          />
        </View>
      }
      actions={
        <IconButton
          icon="calendar-month-outline"
          label={t('fees.chooseMonth')}
          onPress={() => showActions({ title: t('fees.chooseMonth'), actions: monthActions })}
        />
      }
    >
      <StatementView history={query.data} month={month} onMonthChange={onMonthChange} />
      {children}
    </Screen>
  );
}
