import type { Vote, VoteRecord } from '@/lib/api/generated/madang.schemas';
import { i18n } from '@/lib/i18n';
import type { Formatter } from '@/lib/utils/format';

import {
  countBallots,
  formatBallotCount,
  formatBuildings,
  formatPercent,
  formatThreshold,
  getOptionOutcome,
} from './labels';

type RecordRow = { label: string; detail?: string; value: string };
export type RecordSection = { title: string; rows: RecordRow[] };

function listOverviewRows(formatter: Formatter, vote: Vote, record: VoteRecord): RecordRow[] {
  const formatInstant = (instant: string): string =>
    `${formatter.formatDate(formatter.getDateOf(instant), 'full')} ${formatter.formatTime(instant)}`;
  const rows = [
    { label: i18n.t('votes.fields.scope'), value: i18n.t(`votes.scopes.${vote.scope}`) },
    { label: i18n.t('votes.fields.buildings'), value: formatBuildings(formatter, vote.buildings) },
    { label: i18n.t('votes.fields.threshold'), value: formatThreshold(vote) ?? i18n.t('votes.thresholds.none') },
    { label: i18n.t('votes.record.openedAt'), value: formatInstant(vote.opensAt) },
    { label: i18n.t('votes.record.closedAt'), value: formatInstant(vote.closedAt ?? vote.closesAt) },
    { label: i18n.t('votes.record.releasedAt'), value: formatInstant(record.releasedAt) },
    { label: i18n.t('votes.record.closedBy'), value: record.closedBy ?? i18n.t('votes.record.onSchedule') },
    { label: i18n.t('votes.record.countedBy'), value: record.countedBy ?? '' },
    { label: i18n.t('votes.record.confirmedBy'), value: record.confirmedBy ?? '' },
  ];
  return rows.filter(({ value }) => value !== '');
}

function listResultRows(formatter: Formatter, vote: Vote): RecordRow[] {
  const { result } = vote;
  if (!result) return [];
  const formatShare = (count: number): string =>
    `${formatBallotCount(formatter, count)} (${formatPercent(count, countBallots(vote))})`;
  const optionRows = vote.options.map((label, index) => {
    const outcome = getOptionOutcome(result, index);
    return { label, detail: outcome && i18n.t(`votes.${outcome}`), value: formatShare(result.counts[index] ?? 0) };
  });
  return [...optionRows, { label: i18n.t('votes.invalid'), value: formatShare(result.invalidCount) }];
}

/** The content that the record screen and the printed record share. Each lays out the buildings in its own way. */
export function buildRecordSections(formatter: Formatter, vote: Vote, record: VoteRecord): RecordSection[] {
  const formatTurnoutShare = (count: number): string =>
    `${formatBallotCount(formatter, count)} (${formatPercent(count, vote.eligibleCount)})`;
  const turnoutRows = [
    { label: i18n.t('votes.record.eligible'), value: formatter.formatNumber(vote.eligibleCount) },
    { label: i18n.t('votes.record.ballots'), value: formatTurnoutShare(countBallots(vote)) },
    { label: i18n.t('votes.channels.app'), value: formatTurnoutShare(vote.appBallotCount) },
    { label: i18n.t('votes.channels.paper'), value: formatTurnoutShare(vote.paperBallotCount) },
  ];
  return [
    { title: i18n.t('votes.result'), rows: listResultRows(formatter, vote) },
    { title: i18n.t('votes.turnout'), rows: turnoutRows },
    { title: i18n.t('votes.record.overview'), rows: listOverviewRows(formatter, vote, record) },
  ];
}
