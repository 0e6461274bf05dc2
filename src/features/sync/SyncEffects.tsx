import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { showToast } from '@/src/components/overlays/Toast';
import { i18n } from '@/src/core/i18n/i18n';
import { subscribeToRecords } from '@/src/stores/records';
import { useSyncStatus } from '@/src/stores/syncStatus';
import type { RecordsSnapshot } from '@/src/sync/LocalReplica';
import type { SyncedRecord } from '@/src/sync/syncedRecords';

import { useReleaseUpdates } from './useReleaseUpdates';

function showConflictToast(winner: SyncedRecord): void {
  if (winner.kind !== 'entries') return showToast(i18n.t('sync.conflict.other'), 'error');
  const key = winner.record.deletedAt ? 'deletedEntry' : 'entry';
  showToast(i18n.t(`sync.conflict.${key}`), 'error');
}

/** Tells the user about refused writes and lost conflicts. Mount it once, while signed in. */
export function SyncEffects(): null {
  const pathname = usePathname();
  useReleaseUpdates(pathname);

  const reportNewRefusals = useEffectEvent(
    (records: RecordsSnapshot, previous: RecordsSnapshot) => {
      // A refusal that was read from storage at launch has been reported before.
      const refusals = [...records.unsentByKey.values()].flatMap(({ key, refusal }) =>
        refusal && previous.unsentByKey.get(key)?.refusal === null ? [refusal] : [],
      );
      if (refusals.length === 0 || pathname === '/not-sent') return;
      if (refusals.some(({ isPaymentRequired }) => !isPaymentRequired)) {
        showToast(i18n.t('sync.refusals.toast'), 'error');
      } else {
        showToast(i18n.t('sync.refusals.paymentRequired'), 'error');
        router.navigate('/subscription');
      }
    },
  );

  useEffect(
    () => subscribeToRecords((records, previous) => reportNewRefusals(records, previous)),
    [],
  );
  useEffect(
    () =>
      useSyncStatus.subscribe(({ conflictWinner }, previous) => {
        if (conflictWinner && conflictWinner !== previous.conflictWinner) {
          showConflictToast(conflictWinner);
        }
      }),
    [],
  );
  return null;
}
