import type { RepairReserveCertificate } from '@/lib/api/generated/madang.schemas';
import { i18n } from '@/lib/i18n';

import type { Formatter } from './format';
import { buildPrintDocument, html } from './html';

export function formatCertificatePeriod({ months }: RepairReserveCertificate, formatter: Formatter): string {
  const [first, last] = [months[0], months.at(-1)];
  return first && last ? `${formatter.formatMonth(first.month)} – ${formatter.formatMonth(last.month)}` : '';
}

export function buildCertificateDocument(certificate: RepairReserveCertificate, formatter: Formatter): string {
  const { t } = i18n;
  const { complexName, complexAddress, unit, memberNames, months, total, issueDate, officePhone } = certificate;
  const details = [
    { label: t('fees.document.complex'), value: `${complexName} (${complexAddress})` },
    { label: t('fees.document.unit'), value: formatter.formatUnit(unit) },
    { label: t('fees.document.residents'), value: memberNames.join(', ') },
    { label: t('fees.certificate.period'), value: formatCertificatePeriod(certificate, formatter) },
  ];
  const monthRows = months.map(
    ({ month, amount, partial }) =>
      html`<tr>
        <td>${formatter.formatMonth(month)}</td>
        <td class="number">${formatter.formatAmount(amount)}</td>
        <td>${partial ? t('fees.certificate.partial') : ''}</td>
      </tr>`,
  );
  const body = html`<h1>${t('fees.certificate.title')}</h1>
    <table>
      ${details.map(
        ({ label, value }) =>
          html`<tr>
            <th>${label}</th>
            <td>${value}</td>
          </tr>`,
      )}
    </table>
    <h2>${t('fees.certificate.byMonth')}</h2>
    <table>
      <thead>
        <tr>
          <th>${t('fees.document.month')}</th>
          <th class="number">${t('fees.document.amount')}</th>
          <th>${t('fees.document.remarks')}</th>
        </tr>
      </thead>
      ${monthRows}
      <tr>
        <th>${t('fees.certificate.total')}</th>
        <th class="number">${formatter.formatAmount(total)}</th>
        <th></th>
      </tr>
    </table>
    <p class="note">
      ${t('fees.document.billedNote')} ${months.some(({ partial }) => partial) ? t('fees.document.partialNote') : ''}
    </p>
    <p class="number">
      ${formatter.formatDate(issueDate, 'full')}<br />${t('fees.document.issuer', { complex: complexName })}<br />${officePhone}
    </p>`;
  return buildPrintDocument(t('fees.certificate.title'), body);
}
