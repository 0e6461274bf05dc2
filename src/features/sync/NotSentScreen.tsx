import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/Button';
import { RowCardSlice } from '@/src/components/Card';
import { describeError } from '@/src/components/describeError';
import { Screen } from '@/src/components/layout/Screen';
import { SectionLabel } from '@/src/components/layout/Section';
import { Notice } from '@/src/components/Notice';
import { showToast } from '@/src/components/overlays/Toast';
import { EmptyState } from '@/src/components/states/EmptyState';
import { useAsyncAction } from '@/src/components/useAsyncAction';
import { SPACING } from '@/src/core/theme/tokens';
import { getRecords, useRecordsStore } from '@/src/stores/records';
import { useSyncStatus } from '@/src/stores/syncStatus';
import { StorageError } from '@/src/sync/errors';

import { RefusedRecordCard } from './RefusedRecordCard';
import { syncAndReportError } from './syncAndReportError';
import { WaitingRecordRow } from './WaitingRecordRow';

function ConnectionNotice(): ReactNode {
  const { t } = useTranslation();
  const { isOnline, lastError } = useSyncStatus();
  if (isOnline && lastError === null) return null;
  if (lastError instanceof StorageError) {
    return <Notice tone="danger" message={describeError(lastError)} />;
  }
  const state = isOnline ? 'failing' : 'offline';
  return (
    <Notice
      tone={isOnline ? 'warning' : 'neutral'}
      icon={CloudOff}
      title={t(`sync.notSent.${state}Title`)}
      message={t(`sync.notSent.${state}Message`)}
    />
  );
}

export function NotSentScreen(): ReactNode {
  const { t } = useTranslation();
  const unsentByKey = useRecordsStore((records) => records.unsentByKey);
  const sync = useAsyncAction(async () => {
    const isCompleted = await syncAndReportError();
    if (isCompleted && getRecords().unsentByKey.size === 0) showToast(t('sync.notSent.upToDate'));
  });

  const unsentRecords = [...unsentByKey.values()].sort(
    (left, right) =>
      Date.parse(right.latest.record.updatedAt) - Date.parse(left.latest.record.updatedAt),
  );
  const refused = unsentRecords.filter(({ refusal }) => refusal);
  const waiting = unsentRecords.filter(({ refusal }) => !refusal);
  const isSendable = waiting.some(({ blockedBy }) => !blockedBy);
  const sections = [
    { key: 'refused', title: t('sync.notSent.refusedSection'), data: refused },
    { key: 'waiting', title: t('sync.notSent.waitingSection'), data: waiting },
  ].filter(({ data }) => data.length > 0);

  return (
    <Screen
      title={t('sync.notSent.title')}
      isScrollable={false}
      footer={
        <Button
          variant={isSendable ? 'primary' : 'outline'}
          icon={RefreshCw}
          label={t(isSendable ? 'sync.notSent.sendNow' : 'sync.notSent.checkNow')}
          isLoading={sync.isPending}
          onPress={sync.run}
        />
      }
    >
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.list}
        tabIndex={0}
        ListHeaderComponent={ConnectionNotice}
        ListEmptyComponent={
          <EmptyState
            illustration="orchard"
            title={t('sync.notSent.emptyTitle')}
            message={t('sync.notSent.emptyMessage')}
          />
        }
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <SectionLabel title={section.title} />
          </View>
        )}
        renderItem={({ item, index, section }) =>
          item.refusal ? (
            <RefusedRecordCard unsent={item} refusal={item.refusal} />
          ) : (
            <RowCardSlice isFirst={index === 0} isLast={index === section.data.length - 1}>
              <WaitingRecordRow unsent={item} />
            </RowCardSlice>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  sectionHeader: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
