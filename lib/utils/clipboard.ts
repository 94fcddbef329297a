import { setStringAsync } from 'expo-clipboard';

import { i18n } from '@/lib/i18n';

import { showBanner } from './banner';

/** Copies `text`, and shows `successMessage` or the failure in a banner. */
export async function copyText(text: string, successMessage: string): Promise<void> {
  const isCopied = await setStringAsync(text).catch(() => false);
  if (isCopied) showBanner('success', successMessage);
  else showBanner('danger', i18n.t('common.copyFailed'));
}
