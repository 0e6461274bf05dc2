import { router } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { registerPushToken } from '@/src/api/generated/sdk.gen';
import { showToast } from '@/src/components/overlays/Toast';
import { useForegroundCount } from '@/src/components/useForegroundCount';
import { getToday } from '@/src/core/dates';
import { useFormatter } from '@/src/core/formatter';
import { useEntrySettings } from '@/src/features/entries/useEntrySettings';
import type { Reminders } from '@/src/services/device/Reminders';
import { useServices } from '@/src/services/Services';
import { createProcessLock } from '@/src/services/storage/createProcessLock';
import { useAreEntriesLoaded, useEntries, usePlots, useProfile } from '@/src/stores/records';
import { useSession } from '@/src/stores/session';
import { useIsOnline } from '@/src/stores/syncStatus';

import { buildReminder, listEntriesWithReminder } from './listReminders';
import { reconcileReminders } from './reconcileReminders';
import {
  promptForReminderPermission,
  refreshReminderPermission,
  useReminderPermission,
} from './reminderPermission';

const runExclusive = createProcessLock();

/** Reconciles after every edit, sync, sign-in, sign-out and return to the foreground. */
function useReconciledReminders(reminders: Reminders | null): void {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { areaUnit } = useEntrySettings();
  const entries = useEntries();
  const plots = usePlots();
  const isSignedOut = useSession(({ status }) => status === 'signedOut');
  const areEntriesKnown = useAreEntriesLoaded() || isSignedOut;
  const isGranted = useReminderPermission(({ status }) => status === 'granted');
  const foregroundCount = useForegroundCount();
  const replacedAtCountRef = useRef<number | null>(null);

  useEffect(() => {
    if (!reminders || !areEntriesKnown) return;
    const expectedReminders = listEntriesWithReminder(entries, getToday()).map((entry) =>
      buildReminder(entry, { plots, areaUnit, language }),
    );
    const shouldReplaceAll = replacedAtCountRef.current !== foregroundCount;
    replacedAtCountRef.current = foregroundCount;

    runExclusive('reminders', async () => {
      await reminders.setChannelName(t('reminders.channelName'));
      await refreshReminderPermission(reminders);
      if (expectedReminders.some(({ at }) => at > new Date())) {
        await promptForReminderPermission(reminders);
      }
      const canNotify = useReminderPermission.getState().status === 'granted';
      await reconcileReminders(reminders, canNotify ? expectedReminders : [], { shouldReplaceAll });
    }).catch(() => showToast(t('reminders.schedulingFailed'), 'error'));
  }, [
    reminders,
    areEntriesKnown,
    entries,
    plots,
    areaUnit,
    language,
    t,
    isGranted,
    foregroundCount,
  ]);
}

/** A tap that launched the app waits in the service until the entry's route can be shown. */
function useReminderTaps(reminders: Reminders | null): void {
  const isSignedIn = useSession(({ status }) => status === 'signedIn');
  const canOpenEntry = useProfile() !== null && isSignedIn;

  useEffect(() => {
    if (!canOpenEntry) return;
    return reminders?.subscribeToTaps((entryId) => router.push(`/entries/${entryId}`));
  }, [reminders, canOpenEntry]);
}

function usePushTokenRegistration(reminders: Reminders | null): void {
  const userId = useSession((session) => session.userId);
  const isGranted = useReminderPermission(({ status }) => status === 'granted');
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!reminders || !userId || !isGranted || !isOnline) return;
    reminders
      .getPushToken()
      .then((pushToken) => pushToken && registerPushToken({ body: pushToken }))
      .catch(() => {
        // Reminders are local and do not need the token; the next connection sends it again.
      });
  }, [reminders, userId, isGranted, isOnline]);
}

export function ReminderEffects(): ReactNode {
  const { reminders } = useServices();
  useReconciledReminders(reminders);
  useReminderTaps(reminders);
  usePushTokenRegistration(reminders);
  return null;
}
