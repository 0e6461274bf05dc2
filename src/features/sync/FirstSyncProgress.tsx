import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/src/components/Card';
import { Notice } from '@/src/components/Notice';
import { ProgressBar } from '@/src/components/ProgressBar';
import { ValueRow } from '@/src/components/ValueRow';
import { useFormatter } from '@/src/core/formatter';
import { syncNow, useRecordsStore } from '@/src/stores/records';
import { useSyncStatus } from '@/src/stores/syncStatus';

/** Renders nothing unless the server has records that this device has not downloaded yet. */
export function FirstSyncProgress(): ReactNode {
  const isPartial = useRecordsStore((records) => records.isPartial);
  return isPartial ? <DownloadState /> : null;
}

function DownloadState(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { pullProgress, isOnline, lastError } = useSyncStatus();

  if (pullProgress) {
    const { receivedCount, totalCount } = pullProgress;
    const progressText = t('sync.firstSync.progress', {
      received: formatNumber(receivedCount),
      total: formatNumber(totalCount),
    });
    return (
      <Card>
        <ValueRow label={t('sync.firstSync.title')} value={progressText} isCompact isStrong />
        <ProgressBar fraction={receivedCount / totalCount} label={t('sync.firstSync.title')} />
      </Card>
    );
  }
  if (isOnline && lastError === null) return null;
  return (
    <Notice
      tone="warning"
      icon={CloudOff}
      title={t('sync.firstSync.interrupted')}
      message={t('sync.firstSync.interruptedHint')}
      actions={[{ label: t('common.actions.retry'), onPress: syncNow }]}
    />
  );
}
