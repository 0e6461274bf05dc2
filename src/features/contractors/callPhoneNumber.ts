import { Linking } from 'react-native';

import { showToast } from '@/src/components/overlays/Toast';
import { i18n } from '@/src/core/i18n/i18n';

/** Opens the phone's dialler. A device without one shows the number instead. */
export function callPhoneNumber(phone: string): void {
  Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() =>
    showToast(i18n.t('contractors.callFailed', { phone }), 'error'),
  );
}
