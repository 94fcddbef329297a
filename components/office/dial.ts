import { Linking } from 'react-native';

import { i18n } from '@/lib/i18n';
import { showBanner } from '@/lib/utils/banner';

/** Opens the phone app. A device without one shows the number instead. */
export function dialPhoneNumber(phone: string): void {
  Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() =>
    showBanner('info', i18n.t('office.callFailed', { phone })),
  );
}
