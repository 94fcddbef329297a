import { toQR } from 'toqr';

import type { HouseholdInvitationBatch } from '@/lib/api/generated/madang.schemas';
import { i18n } from '@/lib/i18n';
import palettes from '@/lib/theme/palettes.json';

import { shiftDate } from './dates';
import type { Formatter } from './format';
import { buildPrintDocument, html, Markup } from './html';

const QUIET_ZONE_MODULES = 4;

const letterStyles = new Markup(`<style>
  .letter { font-size: 13pt; }
  .letter header { display: flex; justify-content: space-between; align-items: baseline; padding-bottom: 8pt;
    border-bottom: 2pt solid ${palettes.light.primary}; font-size: 16pt; font-weight: bold; }
  .letter strong { color: ${palettes.light.primary}; font-size: 20pt; }
  .letter h1 { margin-top: 32pt; font-size: 26pt; }
  .letter ol { margin: 20pt 0; padding-left: 20pt; } .letter li { margin: 8pt 0; }
  .letter li::marker { color: ${palettes.light.primary}; font-weight: bold; }
  .letter figure { margin: 0; padding: 16pt 24pt 20pt; border: 1pt solid ${palettes.light.borderStrong}; border-radius: 12pt; text-align: center; }
  .letter code { display: block; font: bold 28pt monospace; letter-spacing: 2pt; }
  .letter figcaption { margin-top: 10pt; font-size: 11pt; }
  .letter footer { margin-top: 32pt; font-size: 17pt; font-weight: bold; text-align: center; }
</style>`);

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
  // A code expires during the day, so the letter names the last whole day.
  const date = formatter.formatDate(shiftDate(formatter.getDateOf(batch.expiresAt), -1), 'full');
  const pages = batch.items.map(
    ({ unit, code }, index) => html`
      <section class="letter ${index < batch.items.length - 1 ? 'page' : ''}">
        <header>
          <strong>${i18n.t('common.appName')}</strong>
          <span>${i18n.t('invitations.letter.greeting', { unit: formatter.formatUnit(unit) })}</span>
        </header>
        <h1>${i18n.t('invitations.letter.title')}</h1>
        <p>${i18n.t('invitations.letter.introduction')}</p>
        <ol>
          <li>${i18n.t('invitations.letter.install')}</li>
          <li>${i18n.t('invitations.letter.scan')}</li>
          <li>${i18n.t('invitations.letter.family')}</li>
        </ol>
        <figure>
          ${drawQrCode(buildInvitationLink(code))}
          <code>${code}</code>
          <figcaption>${i18n.t('invitations.letter.note', { date })}</figcaption>
        </figure>
        <footer>${i18n.t('invitations.letter.signature', { complex: complexName })}</footer>
      </section>
    `,
  );
  return buildPrintDocument(i18n.t('invitations.title'), html`${letterStyles}${pages}`);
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
