import { toQR } from 'toqr';

import type { HouseholdInvitationBatch } from '@/lib/api/generated/madang.schemas';
import { i18n } from '@/lib/i18n';

import type { Formatter } from './format';
import { buildPrintDocument, html, type Markup } from './html';

const QUIET_ZONE_MODULES = 4;

/** Opens the invitation screen with the code filled in. */
export function buildInvitationLink(code: string): string {
  return `madang://invitation?code=${code}`;
}

/** An HTML document with one A4 page for each household. */
export function buildInvitationLetters(
  batch: HouseholdInvitationBatch,
  complexName: string,
  formatter: Formatter,
): string {
  const date = formatter.formatDate(formatter.getDateOf(batch.expiresAt), 'full');
  const pages = batch.items.map(
    ({ unit, code }, index) => html`
      <section class="${index < batch.items.length - 1 ? 'page' : ''}">
        <h2>${i18n.t('invitations.letter.greeting', { unit: formatter.formatUnit(unit) })}</h2>
        <h1>${i18n.t('invitations.letter.title')}</h1>
        <p>${i18n.t('invitations.letter.introduction')}</p>
        <div style="margin: 28pt 0; padding: 24pt; border: 1px solid #999; border-radius: 12pt; text-align: center">
          ${drawQrCode(buildInvitationLink(code))}
          <div style="font: bold 24pt monospace; letter-spacing: 2pt">${code}</div>
        </div>
        <ol style="line-height: 2">
          <li>${i18n.t('invitations.letter.install')}</li>
          <li>${i18n.t('invitations.letter.scan')}</li>
          <li>${i18n.t('invitations.letter.family')}</li>
        </ol>
        <p class="note">${i18n.t('invitations.letter.note', { date })}</p>
        <h2 style="margin-top: 36pt; text-align: center">
          ${i18n.t('invitations.letter.signature', { complex: complexName })}
        </h2>
      </section>
    `,
  );
  return buildPrintDocument(i18n.t('invitations.title'), html`${pages}`);
}

function drawQrCode(content: string): Markup {
  const modules = toQR(content);
  const size = Math.sqrt(modules.length);
  const path = Array.from(modules, (isDark, index) =>
    isDark ? `M${(index % size) + QUIET_ZONE_MODULES} ${Math.floor(index / size) + QUIET_ZONE_MODULES}h1v1h-1z` : '',
  ).join('');
  const extent = size + 2 * QUIET_ZONE_MODULES;
  return html`<svg width="60mm" height="60mm" viewBox="0 0 ${extent} ${extent}"><path d="${path}" /></svg>`;
}
