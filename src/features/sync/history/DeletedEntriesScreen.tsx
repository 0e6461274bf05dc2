import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { RowCardSlice } from '@/src/components/Card';
import { Screen } from '@/src/components/layout/Screen';
import { ListRow } from '@/src/components/ListRow';
import { EmptyState } from '@/src/components/states/EmptyState';
import { SkeletonRows } from '@/src/components/states/SkeletonRows';
import { Text } from '@/src/components/Text';
import { DAY_MS } from '@/src/core/dates';
import { useFormatter } from '@/src/core/formatter';
import { SPACING } from '@/src/core/theme/tokens';
import type { Entry } from '@/src/domain/records';
import { useDeletedEntries } from '@/src/stores/entryVersions';
import { useAreEntriesLoaded } from '@/src/stores/records';

import { useRecordSummary } from '../useRecordSummary';
import { formatInstant } from './formatInstant';

/** The server purges a deleted entry after this time. */
const RETENTION_MS = 30 * DAY_MS;

function DeletedEntryRow({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { title, subtitle, icon } = useRecordSummary({ kind: 'entries', record: entry });
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={icon}
      tone="neutral"
      onPress={() => router.push(`/entries/${entry.id}/history`)}
    >
      <Text variant="secondaryMedium">
        {t('sync.history.deletedAt', { time: formatInstant(entry.updatedAt, language) })}
      </Text>
    </ListRow>
  );
}

/** The way to the history of a deleted entry, which may hold an edit that lost to the deletion. */
export function DeletedEntriesScreen(): ReactNode {
  const { t } = useTranslation();
  const areEntriesLoaded = useAreEntriesLoaded();
  const [retainedSince] = useState(() => Date.now() - RETENTION_MS);
  const entries = useDeletedEntries().filter(
    ({ updatedAt }) => Date.parse(updatedAt) > retainedSince,
  );

  const emptyState = (
    <EmptyState
      illustration="notebook"
      title={t('sync.deleted.emptyTitle')}
      message={t('sync.deleted.hint')}
    />
  );
  return (
    <Screen
      title={t('sync.deleted.title')}
      isScrollable={false}
      toolbar={entries.length > 0 && <Text variant="secondary">{t('sync.deleted.hint')}</Text>}
    >
      <FlatList
        data={entries}
        contentContainerStyle={styles.list}
        ListEmptyComponent={areEntriesLoaded ? emptyState : <SkeletonRows />}
        renderItem={({ item, index }) => (
          <RowCardSlice isFirst={index === 0} isLast={index === entries.length - 1}>
            <DeletedEntryRow entry={item} />
          </RowCardSlice>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
});
