import { i18n } from '@/lib/i18n';
import palettes from '@/lib/theme/palettes.json';
import { listMonthWeeks } from '@/lib/utils/dates';
import { Formatter } from '@/lib/utils/format';
import { html } from '@/lib/utils/html';

function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

it("takes the date of an instant from the complex's time zone", () => {
  expect(new Formatter('ko', 'Asia/Seoul').getDateOf('2027-03-09T15:00:00Z')).toBe('2027-03-10');
});

it.each([
  ['ko', '230,000원', '1월\u00a012일 (화)'],
  ['en', '₩230,000', 'Tue, Jan\u00a012'],
])('formats amounts and dates in %s', (language, amount, date) => {
  const formatter = new Formatter(language, 'Asia/Seoul');

  expect([formatter.formatAmount(230000), formatter.formatDate('2027-01-12')]).toEqual([amount, date]);
});

it('lists six weeks for a month that starts on Friday and has 31 days', () => {
  expect(listMonthWeeks('2027-01')).toHaveLength(6);
});

it('escapes user text in printable documents', () => {
  expect(html`<p>${'<b>&'}</p>`.source).toBe('<p>&lt;b&gt;&amp;</p>');
});

it('uses the singular in English', () => {
  expect(i18n.t('common.fixFields', { count: 1 })).toBe('Check the marked field');
});

it.each(['light', 'dark'])('keeps every %s tone at 4.5:1 on its tint', (scheme) => {
  for (const tone of ['primary', 'success', 'warning', 'danger', 'info']) {
    const [darker, lighter] = [tone, `${tone}Soft`]
      .map((name) => getLuminance(palettes[scheme][name]))
      .sort((left, right) => left - right);
    expect((lighter + 0.05) / (darker + 0.05)).toBeGreaterThanOrEqual(4.5);
  }
});
