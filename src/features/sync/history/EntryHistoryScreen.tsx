import { useLocalSearchParams } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/Button';
import { RowCard } from '@/src/components/Card';
import { describeError } from '@/src/components/describeError';
import { Screen } from '@/src/components/layout/Screen';
import { Section } from '@/src/components/layout/Section';
import { ListRow } from '@/src/components/ListRow';
import { Notice } from '@/src/components/Notice';
import { ConfirmDialog } from '@/src/components/overlays/ConfirmDialog';
import { showErrorToast, showToast } from '@/src/components/overlays/Toast';
import { EmptyState } from '@/src/components/states/EmptyState';
import { MissingRecordScreen } from '@/src/components/states/MissingRecordScreen';
import { SkeletonRows } from '@/src/components/states/SkeletonRows';
import { Text } from '@/src/components/Text';
import { useAsyncAction } from '@/src/components/useAsyncAction';
import { useFormatter } from '@/src/core/formatter';
import { i18n } from '@/src/core/i18n/i18n';
import type { Entry } from '@/src/domain/records';
import { saveRecord, useAreEntriesLoaded } from '@/src/stores/records';
import { useIsOnline } from '@/src/stores/syncStatus';

import { useRecordSummary } from '../useRecordSummary';
import { formatInstant } from './formatInstant';
import { useEntryHistory } from './useEntryHistory';
import { VersionCard } from './VersionCard';

async function restoreVersion(entry: Entry): Promise<void> {
  const draft = { ...entry, deletedAt: null };
  await saveRecord('entries', draft);
  showToast(i18n.t('sync.history.restored'));
}

function CurrentVersion({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { title, subtitle, icon } = useRecordSummary({ kind: 'entries', record: entry });
  const time = formatInstant(entry.updatedAt, language);
  return (
    <Section title={t('sync.history.current')}>
      <RowCard>
        <ListRow
          title={title}
          subtitle={subtitle}
          icon={icon}
          tone={entry.deletedAt ? 'danger' : 'primary'}
        >
          <Text variant="secondaryMedium">
            {t(entry.deletedAt ? 'sync.history.deletedAt' : 'sync.history.savedAt', { time })}
          </Text>
        </ListRow>
      </RowCard>
    </Section>
  );
}

export function EntryHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { current, versions, isLoading, error, refetch } = useEntryHistory(id);
  const areEntriesLoaded = useAreEntriesLoaded();
  const isOnline = useIsOnline();
  const [versionToRestore, setVersionToRestore] = useState<Entry | null>(null);
  const restoreDeleted = useAsyncAction((entry: Entry) =>
    restoreVersion(entry).catch(showErrorToast),
  );

  if (!current && areEntriesLoaded) return <MissingRecordScreen />;
  if (!current) {
    return (
      <Screen title={t('sync.history.title')}>
        <SkeletonRows />
      </Screen>
    );
  }

  const isComplete = isOnline && !isLoading && !error;
  return (
    <Screen
      title={t('sync.history.title')}
      footer={
        current.deletedAt && (
          <Button
            icon={RotateCcw}
            label={t('sync.history.restoreDeleted')}
            isLoading={restoreDeleted.isPending}
            onPress={() => restoreDeleted.run(current)}
          />
        )
      }
    >
      <CurrentVersion entry={current} />
      {!isOnline && <Notice icon={CloudOff} message={t('sync.history.offline')} />}
      {isOnline && error !== null && (
        <Notice
          tone="danger"
          message={describeError(error)}
          actions={[{ label: t('common.actions.retry'), onPress: refetch }]}
        />
      )}
      {versions.length > 0 && (
        <Section title={t('sync.history.earlierVersions')}>
          {versions.map((version) => (
            <VersionCard
              key={version.key}
              version={version}
              current={current}
              onRestore={() => setVersionToRestore(version.entry)}
            />
          ))}
        </Section>
      )}
      {isLoading && <SkeletonRows rowCount={2} />}
      {isComplete && versions.length === 0 && (
        <EmptyState
          illustration="notebook"
          title={t('sync.history.emptyTitle')}
          message={t('sync.history.emptyMessage')}
        />
      )}
      <ConfirmDialog
        isOpen={versionToRestore !== null}
        title={t('sync.history.restoreTitle')}
        message={t('sync.history.restoreMessage')}
        confirmLabel={t('sync.history.restoreConfirm')}
        isDestructive={false}
        onConfirm={() => versionToRestore && restoreVersion(versionToRestore)}
        onClose={() => setVersionToRestore(null)}
      />
    </Screen>
  );
}
