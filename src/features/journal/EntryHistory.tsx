import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/src/components/layout/Section';
import { Text } from '@/src/components/Text';
import type { Entry } from '@/src/domain/records';

import { EntryList } from './EntryList';

interface EntryHistoryProps {
  /** The record's own details, above its entries. */
  summary: ReactNode;
  title: string;
  entries: readonly Entry[];
  emptyMessage: string;
}

/** The body of a plot's or a contractor's page. */
export function EntryHistory({
  summary,
  title,
  entries,
  emptyMessage,
}: EntryHistoryProps): ReactNode {
  const { t } = useTranslation();
  const header = (
    <Column gap="xl">
      {summary}
      <View style={styles.titleLine}>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {entries.length > 0 && (
          <Text variant="secondary">{t('journal.entryCount', { count: entries.length })}</Text>
        )}
      </View>
    </Column>
  );
  return (
    <EntryList
      entries={entries}
      header={header}
      empty={<Text color="textSecondary">{emptyMessage}</Text>}
    />
  );
}

const styles = StyleSheet.create({
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
