import type { Vote, VoteRecord } from '@/lib/api/generated/madang.schemas';
import { i18n } from '@/lib/i18n';
import type { Formatter } from '@/lib/utils/format';
import { buildPrintDocument, html, type Markup } from '@/lib/utils/html';

import { formatPercent } from './labels';
import { buildRecordSections, type RecordSection } from './record';

function renderSection({ title, rows }: RecordSection): Markup {
  const tableRows = rows.map(
    ({ label, detail, value }) =>
      html`<tr>
        <td>${label} ${detail ? html`<b>(${detail})</b>` : ''}</td>
        <td class="number" style="width: 45%">${value}</td>
      </tr>`,
  );
  return html`<section style="break-inside: avoid">
    <h2>${title}</h2>
    <table>
      ${tableRows}
    </table>
  </section>`;
}

function renderBuildings(formatter: Formatter, { buildings }: VoteRecord): Markup {
  const headings = (['record.eligible', 'channels.app', 'channels.paper', 'turnout'] as const).map(
    (key) => html`<th class="number">${i18n.t(`votes.${key}`)}</th>`,
  );
  const rows = buildings.map(
    ({ building, eligibleCount, appBallotCount, paperBallotCount }) =>
      html`<tr>
        <td>${formatter.formatBuilding(building)}</td>
        ${[eligibleCount, appBallotCount, paperBallotCount].map(
          (count) => html`<td class="number">${formatter.formatNumber(count)}</td>`,
        )}
        <td class="number">${formatPercent(appBallotCount + paperBallotCount, eligibleCount)}</td>
      </tr>`,
  );
  return html`<section style="break-inside: avoid">
    <h2>${i18n.t('votes.record.byBuilding')}</h2>
    <table>
      <thead>
        <tr>
          <th>${i18n.t('common.building')}</th>
          ${headings}
        </tr>
      </thead>
      ${rows}
    </table>
  </section>`;
}

/** The printable record of a closed vote. */
export function buildRecordDocument(formatter: Formatter, complexName: string, vote: Vote, record: VoteRecord): string {
  const title = i18n.t('votes.record.title');
  return buildPrintDocument(
    title,
    html`<p class="note">${complexName} · ${title}</p>
      <h1>${vote.title}</h1>
      ${buildRecordSections(formatter, vote, record).map(renderSection)} ${renderBuildings(formatter, record)}`,
  );
}
