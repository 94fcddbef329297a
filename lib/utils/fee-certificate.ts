import type { RepairReserveCertificate } from '@/lib/api/generated/madang.schemas';
import { i18n } from '@/lib/i18n';

import type { Formatter } from './format';
import { buildPrintDocument, html, type Markup } from './html';

const MONTH_NUMBERS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));
const PARTIAL_MARK = '*';

export function formatCertificatePeriod({ months }: RepairReserveCertificate, formatter: Formatter): string {
  const [first, last] = [months[0], months.at(-1)];
  return first && last ? `${formatter.formatMonth(first.month)} – ${formatter.formatMonth(last.month)}` : '';
}

function buildDetailsTable(certificate: RepairReserveCertificate, formatter: Formatter): Markup {
  const { t } = i18n;
  const { complexName, complexAddress, unit, memberNames, months, total } = certificate;
  const monthCount = t('fees.certificate.monthCount', { count: months.length });
  const details = [
    { label: t('fees.document.complex'), value: complexName },
    { label: t('fees.document.address'), value: complexAddress },
    { label: t('fees.document.unit'), value: formatter.formatUnit(unit) },
    { label: t('fees.document.residents'), value: memberNames.join(', ') },
    {
      label: t('fees.certificate.period'),
      value: `${formatCertificatePeriod(certificate, formatter)} (${monthCount})`,
    },
    { label: t('fees.certificate.total'), value: html`<strong>${formatter.formatAmount(total)}</strong>` },
  ];
  const rows = details
    .filter(({ value }) => value !== '')
    .map(
      ({ label, value }) =>
        html`<tr>
          <th style="width: 20%">${label}</th>
          <td>${value}</td>
        </tr>`,
    );
  return html`<table>
    ${rows}
  </table>`;
}

/** A column for each year, so that the five retained years fit one page. */
function buildMonthsTable({ months }: RepairReserveCertificate, formatter: Formatter): Markup {
  const years = [...new Set(months.map(({ month }) => month.slice(0, 4)))];

  function buildCell(month: string): Markup {
    const entry = months.find((candidate) => candidate.month === month);
    const text = entry ? `${entry.partial ? PARTIAL_MARK : ''}${formatter.formatAmount(entry.amount)}` : '';
    return html`<td class="number">${text}</td>`;
  }

  const rows = MONTH_NUMBERS.map(
    (number) =>
      html`<tr>
        <th>${formatter.formatMonth(`${years[0]}-${number}`, 'monthName')}</th>
        ${years.map((year) => buildCell(`${year}-${number}`))}
      </tr>`,
  );
  return html`<table style="font-size: 9.5pt; line-height: 1.2; table-layout: fixed">
    <tr>
      <th>${i18n.t('fees.document.month')}</th>
      ${years.map((year) => html`<th class="number">${year}</th>`)}
    </tr>
    ${rows}
  </table>`;
}

export function buildCertificateDocument(certificate: RepairReserveCertificate, formatter: Formatter): string {
  const { t } = i18n;
  const { complexName, months, issueDate, officePhone } = certificate;
  const notes = [
    ...(months.some(({ partial }) => partial) ? [`${PARTIAL_MARK} ${t('fees.document.partialNote')}`] : []),
    t('fees.document.billedNote'),
    t('fees.document.coverageNote'),
  ];
  const body = html`<h1 style="text-align: center; margin-bottom: 16pt">${t('fees.certificate.title')}</h1>
    ${buildDetailsTable(certificate, formatter)}
    <h2>${t('fees.certificate.byMonth')}</h2>
    ${buildMonthsTable(certificate, formatter)}
    <p class="note">${notes.map((note) => html`${note}<br />`)}</p>
    <p style="text-align: center; break-inside: avoid">
      ${formatter.formatDate(issueDate, 'full')}<br />
      <strong style="font-size: 14pt">${t('fees.document.issuer', { complex: complexName })}</strong><br />
      ${officePhone}
    </p>`;
  return buildPrintDocument(t('fees.certificate.title'), body);
}
