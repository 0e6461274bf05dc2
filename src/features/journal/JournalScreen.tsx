import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/src/components/Button';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/src/components/FloatingButton';
import { SearchField } from '@/src/components/form/SearchField';
import { Screen } from '@/src/components/layout/Screen';
import { EmptyState } from '@/src/components/states/EmptyState';
import { SPACING } from '@/src/core/theme/tokens';
import { EMPTY_FILTER, isFilterActive, type EntryFilter } from '@/src/domain/filters';
import { EntryTypeSheet } from '@/src/features/entries/EntryTypeSheet';
import { NotificationsDeniedBanner } from '@/src/features/reminders/NotificationsDeniedBanner';
import { FirstSyncProgress } from '@/src/features/sync/FirstSyncProgress';
import { SyncIndicator } from '@/src/features/sync/SyncIndicator';
import { useSyncRefreshControl } from '@/src/features/sync/useSyncRefreshControl';
import { useEntries } from '@/src/stores/records';

import { EntryList } from './EntryList';
import { FilterBar } from './FilterBar';
import { OverdueNotice } from './OverdueNotice';
import { useFilteredEntries } from './useFilteredEntries';

export function JournalScreen(): ReactNode {
  const { t } = useTranslation();
  const hasEntries = useEntries().length > 0;
  const refreshControl = useSyncRefreshControl();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [isTypeSheetOpen, setIsTypeSheetOpen] = useState(false);
  // The search field shows each keystroke before the entries are filtered.
  const appliedFilter = useDeferredValue(filter);
  const entries = useFilteredEntries(appliedFilter);
  const isUnfiltered = !isFilterActive(appliedFilter);

  function changeFilter(changes: Partial<EntryFilter>): void {
    setFilter((currentFilter) => ({ ...currentFilter, ...changes }));
  }

  function toggleSearch(): void {
    if (isSearchOpen) changeFilter({ query: '' });
    setIsSearchOpen(!isSearchOpen);
  }

  const actions = (
    <>
      <SyncIndicator />
      <IconButton
        icon={Calculator}
        label={t('journal.calculator')}
        onPress={() => router.push('/calculator')}
      />
      {hasEntries && (
        <IconButton
          icon={isSearchOpen ? X : Search}
          label={t(isSearchOpen ? 'journal.search.close' : 'journal.search.open')}
          onPress={toggleSearch}
        />
      )}
    </>
  );
  const toolbar = hasEntries && (
    <>
      {isSearchOpen && (
        <SearchField
          autoFocus
          label={t('journal.search.open')}
          placeholder={t('journal.search.placeholder')}
          value={filter.query}
          onChangeText={(query) => changeFilter({ query })}
        />
      )}
      <FilterBar filter={filter} resultCount={entries.length} onChange={changeFilter} />
    </>
  );
  const notices = (
    <>
      <FirstSyncProgress />
      {isUnfiltered && <NotificationsDeniedBanner />}
      {isUnfiltered && <OverdueNotice onPress={() => changeFilter({ isOverdueOnly: true })} />}
    </>
  );
  const emptyState = hasEntries ? (
    <EmptyState
      illustration="search"
      title={t('journal.noResults.title')}
      message={t('journal.noResults.message')}
    >
      <Button
        variant="soft"
        label={t('journal.filters.clear')}
        onPress={() => setFilter(EMPTY_FILTER)}
      />
    </EmptyState>
  ) : (
    <View style={styles.firstUse}>
      <EmptyState
        illustration="notebook"
        title={t('journal.empty.title')}
        message={t('journal.empty.message')}
      >
        <Button
          icon={Plus}
          label={t('journal.empty.action')}
          onPress={() => setIsTypeSheetOpen(true)}
        />
      </EmptyState>
    </View>
  );

  return (
    <Screen
      header="tab"
      title={t('common.tabs.journal')}
      actions={actions}
      toolbar={toolbar}
      isScrollable={false}
      floatingButton={
        hasEntries && (
          <FloatingButton label={t('journal.addEntry')} onPress={() => setIsTypeSheetOpen(true)} />
        )
      }
    >
      <EntryList
        entries={entries}
        isCollapsible={isUnfiltered}
        scrollResetKey={appliedFilter}
        header={notices}
        empty={emptyState}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        refreshControl={refreshControl}
      />
      <EntryTypeSheet isOpen={isTypeSheetOpen} onClose={() => setIsTypeSheetOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ firstUse: { paddingTop: SPACING.xxxl } });
