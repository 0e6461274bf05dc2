import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/src/components/Notice';
import { showErrorToast } from '@/src/components/overlays/Toast';
import { useServices } from '@/src/services/Services';

import {
  refreshReminderPermission,
  useAreNotificationsDenied,
  useReminderPermission,
} from './reminderPermission';

/** Explains why reminders will not fire, or may fire late. Renders nothing when all is granted. */
export function ReminderPermissionNotice(): ReactNode {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const isDenied = useAreNotificationsDenied();
  const isInexact = useReminderPermission(
    ({ status, isExact }) => status === 'granted' && !isExact,
  );
  if (!reminders || !(isDenied || isInexact)) return null;

  const openSettings = (): Promise<void> =>
    (isDenied ? reminders.openSettings() : reminders.openExactAlarmSettings())
      .then(() => refreshReminderPermission(reminders))
      .catch(showErrorToast);
  const problem = isDenied ? 'denied' : 'inexact';

  return (
    <Notice
      tone={isDenied ? 'warning' : 'neutral'}
      icon={isDenied ? BellOff : AlarmClock}
      title={t(`reminders.${problem}.title`)}
      message={t(`reminders.${problem}.message`)}
      actions={[{ label: t(`reminders.${problem}.action`), onPress: openSettings }]}
    />
  );
}
