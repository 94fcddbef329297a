/** A CSV file whose own total column reconciles. Each row is [unit number in building 105, heating charge]. */
export function buildFeeFile(rows) {
  const lines = rows.map(([number, heating]) => `105,${number},"130,000","20,000",${heating},${150_000 + heating}`);
  return ['동,호,일반관리비,장기수선충당금,세대난방비,당월부과액', ...lines].join('\n');
}

/** A month before the seeded ones and within the retention period. */
export function getEarlyMonth(monthNumber) {
  return `${new Date().getFullYear() - 3}-${String(monthNumber).padStart(2, '0')}`;
}

export function previewFees(manager, month, content) {
  const form = new FormData();
  form.set('file', new File([content], `관리비부과내역_${month.replace('-', '')}.csv`));
  form.set('month', month);
  form.set('dueDate', `${month}-28`);
  return manager.post('/fee-imports', form);
}

export async function publishFees(manager, month, content, reason?) {
  const { id, householdCount, totalAmount } = await previewFees(manager, month, content);
  await manager.post(`/fee-imports/${id}/publication`, { householdCount, totalAmount, reason });
}

export function withdrawFees(manager, month) {
  return manager.post('/fee-withdrawals', { month, reason: '잘못 올림' });
}

/** Presses `control` and answers the file chooser with a CSV file. */
export async function chooseFeeFile(page, control, content) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles({ name: 'fees.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}
