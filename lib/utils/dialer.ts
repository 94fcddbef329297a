import { openURL } from 'expo-linking';

import { i18n } from '@/lib/i18n';

import { showBanner } from './banner';

/** Opens the phone's dialer. A device without one shows the number instead. */
export function dialNumber(phone: string): void {
  openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() =>
    showBanner('warning', i18n.t('contacts.callFailed', { phone })),
  );
}
