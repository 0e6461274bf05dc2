import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/Button';
import { Dialog } from '@/src/components/overlays/Dialog';
import { showErrorToast, showToast } from '@/src/components/overlays/Toast';
import { useAsyncAction } from '@/src/components/useAsyncAction';
import { getDeviceWallClock, type WallClock } from '@/src/core/dates';
import { useFormatter } from '@/src/core/formatter';
import { getEntryWallClock } from '@/src/domain/entries';
import type { Entry } from '@/src/domain/records';
import { refreshSnapshots } from '@/src/domain/treatments/snapshots';
import { canChangeStatus, markEntryDone } from '@/src/domain/treatments/transitions';
import { getRecords, saveRecord } from '@/src/stores/records';

interface MarkDoneButtonProps {
  entry: Entry;
  variant?: 'soft' | 'primary';
}

/** Renders nothing unless `entry` is planned. On another day than planned, it asks for the true date. */
export function MarkDoneButton({ entry, variant = 'soft' }: MarkDoneButtonProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  // The wall clock at which the question opened; null while it is closed.
  const [askedAt, setAskedAt] = useState<WallClock | null>(null);
  const plannedAt = getEntryWallClock(entry);
  const { run: markDone, isPending } = useAsyncAction((doneAt?: WallClock) => {
    setAskedAt(null);
    return saveRecord('entries', refreshSnapshots(markEntryDone(entry, doneAt), getRecords())).then(
      () => showToast(t('entries.markDone.saved')),
      showErrorToast,
    );
  });

  if (!canChangeStatus(entry.status, 'done')) return null;

  function handlePress(): void {
    const now = getDeviceWallClock();
    if (now.day !== plannedAt.day) setAskedAt(now);
    // Work done ahead of its planned time must not be recorded at a time that is still to come.
    else void markDone(now.time < plannedAt.time ? now : undefined);
  }

  function openEditor(): void {
    setAskedAt(null);
    router.push({ pathname: '/entries/[id]/edit', params: { id: entry.id, status: 'done' } });
  }

  return (
    <>
      <Button
        variant={variant}
        icon={Check}
        label={t('entries.markDone.action')}
        isLoading={isPending}
        onPress={handlePress}
      />
      {askedAt && (
        <Dialog
          isOpen
          title={t('entries.markDone.title')}
          message={t('entries.markDone.message')}
          onClose={() => setAskedAt(null)}
        >
          <Button
            label={t('entries.markDone.today', { time: askedAt.time })}
            onPress={() => markDone(askedAt)}
          />
          {plannedAt.day < askedAt.day && (
            <Button
              variant="soft"
              label={t('entries.markDone.asPlanned', {
                day: formatDay(plannedAt.day, 'short'),
                time: plannedAt.time,
              })}
              onPress={() => markDone()}
            />
          )}
          <Button variant="soft" label={t('entries.markDone.otherDay')} onPress={openEditor} />
        </Dialog>
      )}
    </>
  );
}
