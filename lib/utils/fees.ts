import type { FeeHistory, FeeLine, FeeStatement, FeeSummary } from '@/lib/api/generated/madang.schemas';
import type { Tone } from '@/lib/theme';

import { shiftDate, shiftMonth } from './dates';
import type { Formatter } from './format';

export const NO_VALUE = '—';
/** The months that one request returns. */
export const FEE_PAGE_SIZE = 12;
export const CHART_MONTH_COUNT = 6;

const MAIN_CHANGE_COUNT = 3;

function getSign(value: number): string {
  if (value === 0) return '';
  return value > 0 ? '+' : '-';
}

export function formatSigned(value: number, formatter: Formatter): string {
  return getSign(value) + formatter.formatNumber(Math.abs(value));
}

/** 150 is "+15.0%". The server has already rounded. */
export function formatPercentTenths(tenths: number | undefined): string {
  if (tenths === undefined) return NO_VALUE;
  return `${getSign(tenths)}${Math.trunc(Math.abs(tenths) / 10)}.${Math.abs(tenths) % 10}%`;
}

/** "+30,000 (+15.0%)", or a dash without a previous month. */
export function formatDifference({ difference, percentTenths }: FeeSummary, formatter: Formatter): string {
  if (difference === undefined) return NO_VALUE;
  return `${formatSigned(difference, formatter)} (${formatPercentTenths(percentTenths)})`;
}

export function getDifferenceTone(difference = 0): Tone {
  if (difference === 0) return 'neutral';
  return difference > 0 ? 'warning' : 'success';
}

/** "23.0만" or "230k", for a chart label. */
export function formatCompactAmount(amount: number, formatter: Formatter): string {
  return formatter.language === 'ko' ? `${(amount / 10_000).toFixed(1)}만` : `${Math.round(amount / 1000)}k`;
}

export function findStatement(statements: FeeStatement[], month: string): FeeStatement | undefined {
  return statements.find(({ summary }) => summary.month === month);
}

/** False when `month` lies before the loaded pages and more pages exist. */
export function isMonthLoaded({ statements, nextCursor }: FeeHistory, month: string): boolean {
  return !nextCursor || statements.some(({ summary }) => summary.month <= month);
}

export type ChartMonth = { month: string; total?: number };

/** Six calendar months around `month`. The window ends at the latest month while it can, so that the bars keep their position. */
export function listChartMonths(statements: FeeStatement[], month: string): ChartMonth[] {
  const latestMonth = statements[0]?.summary.month ?? month;
  const lastMonth = month > shiftMonth(latestMonth, -CHART_MONTH_COUNT) ? latestMonth : month;
  return Array.from({ length: CHART_MONTH_COUNT }, (_, index) => {
    const chartMonth = shiftMonth(lastMonth, index + 1 - CHART_MONTH_COUNT);
    return { month: chartMonth, total: findStatement(statements, chartMonth)?.summary.total };
  });
}

type LineChange = Required<FeeLine>;

/** The lines that moved most, in either direction. */
export function listMainChanges(lines: FeeLine[]): LineChange[] {
  return lines
    .map((line) => ({ ...line, difference: line.difference ?? 0 }))
    .filter(({ difference }) => difference !== 0)
    .sort((left, right) => Math.abs(right.difference) - Math.abs(left.difference))
    .slice(0, MAIN_CHANGE_COUNT);
}

export function isMonth(text: string | undefined): text is string {
  return /^\d{4}-(0[1-9]|1[0-2])$/.test(text ?? '');
}

/** A month's fees are usually due on the last day of the following month. */
export function getUsualDueDate(month: string): string {
  return shiftDate(`${shiftMonth(month, 2)}-01`, -1);
}
