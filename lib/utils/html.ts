const entities: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

/** Markup that `html` inserts without escaping. */
export class Markup {
  constructor(readonly source: string) {}
}

type HtmlValue = string | number | Markup | Markup[];

/** Template tag for printable documents. It escapes every value that is not `Markup`. */
export function html(parts: TemplateStringsArray, ...values: HtmlValue[]): Markup {
  return new Markup(parts.map((part, index) => part + renderValue(values[index] ?? '')).join(''));
}

/** Wraps `body` in an A4 page with the shared print styles. */
export function buildPrintDocument(title: string, body: Markup): string {
  const styles = new Markup(`
    @page { size: A4; margin: 16mm; }
    body { font: 11pt/1.5 -apple-system, 'Noto Sans CJK KR', sans-serif; color: #111; word-break: keep-all; }
    h1 { font-size: 20pt; margin: 0 0 8pt; } h2 { font-size: 13pt; margin: 18pt 0 6pt; }
    table { width: 100%; border-collapse: collapse; } tr { break-inside: avoid; }
    th, td { border: 1px solid #999; padding: 5pt 8pt; text-align: left; } th { background: #eee; }
    .number { text-align: right; } .note { color: #555; font-size: 9.5pt; } .page { break-after: page; }`);
  return html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          ${styles}
        </style>
      </head>
      <body>
        ${body}
      </body>
    </html>`.source;
}

function renderValue(value: HtmlValue): string {
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value instanceof Markup) return value.source;
  return String(value).replace(/[&<>"']/g, (character) => entities[character] ?? character);
}
