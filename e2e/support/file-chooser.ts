/** Presses `button` and answers the file chooser that it opens. */
export async function chooseFile(page, button, name, mimeType, content) {
  const chooser = page.waitForEvent('filechooser');
  await button.click();
  await (await chooser).setFiles({ name, mimeType, buffer: Buffer.from(content) });
}
