import { readFile } from 'node:fs/promises';

/** Presses `button`, and saves the printable document that the preview downloads as a PDF in output/screenshots/print. */
export async function capturePrintout(page, button, name) {
  const download = page.waitForEvent('download');
  await button.click();
  const printPage = await page.context().newPage();
  await printPage.setContent(await readFile(await (await download).path(), 'utf8'));
  const language = await page.evaluate(() => navigator.language);
  await printPage.pdf({
    path: `output/screenshots/print/${name}-${language}.pdf`,
    preferCSSPageSize: true,
    printBackground: true,
  });
  await printPage.close();
}
