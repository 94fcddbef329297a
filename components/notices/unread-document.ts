import type { NoticeUnreadBuilding } from '@/lib/api/generated/madang.schemas';
import { i18n } from '@/lib/i18n';
import type { Formatter } from '@/lib/utils/format';
import { buildPrintDocument, html, type Markup } from '@/lib/utils/html';

function renderUnits(label: string, numbers: string[]): Markup[] {
  if (numbers.length === 0) return [];
  const checkboxes = numbers.map(
    (number) => html`<span style="display: inline-block; min-width: 41pt">☐ ${number}</span>`,
  );
  return [
    html`<tr>
      <th style="width: 84pt">${label} (${numbers.length})</th>
      <td style="font-size: 10pt">${checkboxes}</td>
    </tr>`,
  ];
}

/** A checklist per building, for delivering the notice on paper. */
export function buildUnreadDocument(
  formatter: Formatter,
  complexName: string,
  noticeTitle: string,
  buildings: NoticeUnreadBuilding[],
): string {
  const title = i18n.t('notices.reads.unreadTitle');
  const printTime = `${formatter.formatDate(formatter.getToday(), 'full')} ${formatter.formatTime(new Date().toISOString())}`;
  const sections = buildings.map(
    ({ building, joinedNumbers, unjoinedNumbers }) =>
      html`<section style="break-inside: avoid">
        <h2>${formatter.formatBuilding(building)}</h2>
        <table>
          ${renderUnits(i18n.t('notices.reads.joined'), joinedNumbers)}
          ${renderUnits(i18n.t('notices.reads.unjoined'), unjoinedNumbers)}
        </table>
      </section>`,
  );
  return buildPrintDocument(
    title,
    html`<p class="note">${complexName} · ${printTime}</p>
      <h1>${title}</h1>
      <p>${noticeTitle}</p>
      ${sections}`,
  );
}
