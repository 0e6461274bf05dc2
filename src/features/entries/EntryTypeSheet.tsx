import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { RowCard } from '@/src/components/Card';
import { IconTile } from '@/src/components/Icon';
import { ListRow } from '@/src/components/ListRow';
import { Sheet } from '@/src/components/overlays/Sheet';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import type { Day } from '@/src/core/dates';
import { useFormatter } from '@/src/core/formatter';
import { joinDetails } from '@/src/core/text';
import { createStyles } from '@/src/core/theme/theme';
import { RADIUS, SPACING } from '@/src/core/theme/tokens';
import { getEntryDay } from '@/src/domain/entries';
import type { Entry, EntryType } from '@/src/domain/records';
import { ENTRY_TYPES } from '@/src/domain/treatments/drafts';
import { findLastSpray } from '@/src/domain/treatments/rememberedValues';

import { ENTRY_TYPE_ICONS } from './entryAppearance';
import { useEntryDescription } from './useEntryDescription';
import { useRecentEntries } from './useRecentEntries';

interface EntryTypeSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** The new entry's day; today by default. */
  day?: Day;
  plotId?: string;
}

const MIN_TILE_WIDTH = 136;

function RepeatSprayRow({ entry, onPress }: { entry: Entry; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const { title, subtitle } = useEntryDescription(entry);
  return (
    <RowCard>
      <ListRow icon={Repeat} title={t('entries.picker.repeat')} onPress={onPress}>
        <Text variant="secondaryMedium">
          {joinDetails([title, formatDay(getEntryDay(entry), 'short')])}
        </Text>
        <Text variant="secondary">{subtitle}</Text>
      </ListRow>
    </RowCard>
  );
}

function EntryTypeOptions({
  onClose,
  day,
  plotId,
}: Omit<EntryTypeSheetProps, 'isOpen'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const recentEntries = useRecentEntries();
  const lastSpray = findLastSpray(
    plotId ? recentEntries.filter(({ plotIds }) => plotIds.includes(plotId)) : recentEntries,
  );

  function openEditor(type: EntryType, repeatId?: string): void {
    onClose();
    router.push({ pathname: '/entries/new', params: { type, day, plotId, repeatId } });
  }

  return (
    <>
      {lastSpray && (
        <RepeatSprayRow entry={lastSpray} onPress={() => openEditor('treatment', lastSpray.id)} />
      )}
      <View style={styles.grid}>
        {ENTRY_TYPES.map((type) => (
          <Touchable
            key={type}
            aria-label={t(`entries.types.${type}`)}
            accessibilityHint={t(`entries.picker.hints.${type}`)}
            onPress={() => openEditor(type)}
            style={[styles.tile, { minWidth: MIN_TILE_WIDTH * fontScale }]}
          >
            <IconTile icon={ENTRY_TYPE_ICONS[type]} />
            <View>
              <Text variant="bodyStrong">{t(`entries.types.${type}`)}</Text>
              <Text variant="secondary">{t(`entries.picker.hints.${type}`)}</Text>
            </View>
          </Touchable>
        ))}
      </View>
    </>
  );
}

/** Offers the four entry types and a repeat of the last spray, and opens the chosen editor. */
export function EntryTypeSheet({ isOpen, ...optionProps }: EntryTypeSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={t('entries.picker.title')} onClose={optionProps.onClose}>
      <EntryTypeOptions {...optionProps} />
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    padding: SPACING.lg,
    gap: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
