import { useAdapters } from '@/lib/adapters';
import type { Vote, VoteRecord } from '@/lib/api/generated/madang.schemas';
import { getVoteRecord } from '@/lib/api/generated/votes';
import { type ApiMutation, useApiMutation } from '@/lib/hooks/use-api-mutation';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useProfile } from '@/lib/hooks/use-profile';
import { i18n } from '@/lib/i18n';
import type { Formatter } from '@/lib/utils/format';
import { buildPrintDocument, html } from '@/lib/utils/html';

import {
  countBallots,
  formatBallotCount,
  formatBuildings,
  formatPercent,
  formatThreshold,
  getOptionOutcome,
} from './labels';

type RecordRow = { label: string; detail?: string; value: string };
type RecordSection = { title: string; rows: RecordRow[] };

function listOverviewRows(formatter: Formatter, vote: Vote, record: VoteRecord): RecordRow[] {
  const formatInstant = (instant: string): string =>
    `${formatter.formatDate(formatter.getDateOf(instant), 'full')} ${formatter.formatTime(instant)}`;
  const rows = [
    { label: i18n.t('votes.fields.scope'), value: i18n.t(`votes.scopes.${vote.scope}`) },
    { label: i18n.t('votes.fields.buildings'), value: formatBuildings(formatter, vote.buildings) },
    { label: i18n.t('votes.fields.threshold'), value: formatThreshold(vote) ?? i18n.t('votes.thresholds.none') },
    { label: i18n.t('votes.fields.opensAt'), value: formatInstant(vote.opensAt) },
    { label: i18n.t('votes.fields.closesAt'), value: formatInstant(vote.closedAt ?? vote.closesAt) },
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

/** The content that the record screen and the printed record share. */
export function buildRecordSections(formatter: Formatter, vote: Vote, record: VoteRecord): RecordSection[] {
  const formatTurnoutShare = (count: number): string =>
    `${formatBallotCount(formatter, count)} (${formatPercent(count, vote.eligibleCount)})`;
  const turnoutRows = [
    { label: i18n.t('votes.record.eligible'), value: formatter.formatNumber(vote.eligibleCount) },
    { label: i18n.t('votes.record.ballots'), value: formatTurnoutShare(countBallots(vote)) },
    { label: i18n.t('votes.channels.app'), value: formatTurnoutShare(vote.appBallotCount) },
    { label: i18n.t('votes.channels.paper'), value: formatTurnoutShare(vote.paperBallotCount) },
  ];
  const buildingRows = record.buildings.map(({ building, ...counts }) => ({
    label: formatter.formatBuilding(building),
    detail: i18n.t('votes.record.buildingChannels', counts),
    value: formatPercent(counts.appBallotCount + counts.paperBallotCount, counts.eligibleCount),
  }));
  return [
    { title: i18n.t('votes.result'), rows: listResultRows(formatter, vote) },
    { title: i18n.t('votes.turnout'), rows: turnoutRows },
    { title: i18n.t('votes.record.overview'), rows: listOverviewRows(formatter, vote, record) },
    { title: i18n.t('votes.record.byBuilding'), rows: buildingRows },
  ];
}

export function useShareRecord(vote: Vote): ApiMutation<void> {
  const { files } = useAdapters();
  const formatter = useFormatter();
  const complexName = useProfile().membership?.complex.name ?? '';

  async function shareRecord(): Promise<void> {
    const name = i18n.t('votes.record.title');
    const tables = buildRecordSections(formatter, vote, await getVoteRecord(vote.id)).map(
      ({ title, rows }) =>
        html`<h2>${title}</h2>
          <table>
            ${rows.map(
              ({ label, detail = '', value }) =>
                html`<tr>
                  <td>${label} <span class="note">${detail}</span></td>
                  <td class="number">${value}</td>
                </tr>`,
            )}
          </table>`,
    );
    const body = html`<p class="note">${complexName} · ${name}</p>
      <h1>${vote.title}</h1>
      ${tables}`;
    await files.shareHtmlAsPdf({ name, html: buildPrintDocument(name, body) });
  }

  return useApiMutation({ mutationFn: shareRecord });
}
