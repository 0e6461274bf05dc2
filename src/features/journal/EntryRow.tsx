import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge, BadgeRow } from '@/src/components/Badge';
import { IconTile } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { useToday } from '@/src/components/useToday';
import { useFormatter } from '@/src/core/formatter';
import { SPACING } from '@/src/core/theme/tokens';
import { getEntryDay, getEntryTime } from '@/src/domain/entries';
import { isOverdue } from '@/src/domain/filters';
import type { Entry } from '@/src/domain/records';
import { getReminderWallClock } from '@/src/domain/reminders';
import { getEntryIcon, getEntryTone } from '@/src/features/entries/entryAppearance';
import { EntryPreHarvestBadge } from '@/src/features/entries/EntryPreHarvestBadge';
import { EntryStatusBadge } from '@/src/features/entries/EntryStatusBadge';
import { MarkDoneButton } from '@/src/features/entries/MarkDoneButton';
import { useEntryDescription } from '@/src/features/entries/useEntryDescription';
import { useIsUnsent } from '@/src/stores/syncStatus';

interface EntryRowProps {
  entry: Entry;
  /** Adds the "Mark done" button under a planned entry. */
  isMarkDoneShown?: boolean;
}

/** Above this text scale the icon tile gives its width to the text. */
const MAX_FONT_SCALE_WITH_ICON = 1.5;

/** One entry inside a RowCard. It opens the entry's detail. */
export function EntryRow({ entry, isMarkDoneShown = false }: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { title, subtitle } = useEntryDescription(entry);
  const today = useToday();
  const isUnsent = useIsUnsent(entry.id);
  const isPlanned = entry.status === 'planned';
  const isCancelled = entry.status === 'cancelled';
  const hasBadges = entry.type !== 'note' || entry.status !== 'done' || isUnsent;
  return (
    <View>
      <Touchable
        style={styles.row}
        onPress={() => router.push({ pathname: '/entries/[id]', params: { id: entry.id } })}
      >
        {fontScale <= MAX_FONT_SCALE_WITH_ICON && (
          <IconTile icon={getEntryIcon(entry)} tone={getEntryTone(entry, today)} />
        )}
        <View style={styles.content}>
          <View style={styles.titleLine}>
            <Text
              variant="bodyStrong"
              color={isCancelled ? 'textSecondary' : 'text'}
              style={[styles.title, isCancelled && styles.cancelled]}
            >
              {title}
            </Text>
            <Text variant="secondary" isTabular>
              {getEntryTime(entry)}
            </Text>
          </View>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
          {hasBadges && (
            <View style={styles.badges}>
              <BadgeRow>
                <EntryStatusBadge entry={entry} />
                {isPlanned && <ReminderBadge entry={entry} />}
                <EntryPreHarvestBadge entry={entry} />
                {isUnsent && <Badge icon={CloudUpload} label={t('journal.unsent')} />}
              </BadgeRow>
            </View>
          )}
        </View>
      </Touchable>
      {isMarkDoneShown && isPlanned && (
        <View style={styles.action}>
          {/* The key resets the button's state when a virtualised list recycles this row. */}
          <MarkDoneButton key={entry.id} entry={entry} />
        </View>
      )}
    </View>
  );
}

function ReminderBadge({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const today = useToday();
  if (!entry.reminderAt || isOverdue(entry, today)) return null;
  const { day, time } = getReminderWallClock(entry.reminderAt, entry);
  const label = day === getEntryDay(entry) ? time : `${formatDay(day, 'short')}, ${time}`;
  return (
    <View role="img" aria-label={t('journal.reminderAt', { time: label })}>
      <Badge icon={Bell} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md, flexDirection: 'row', gap: SPACING.md },
  content: { flex: 1, justifyContent: 'center' },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  title: { flex: 1 },
  cancelled: { textDecorationLine: 'line-through' },
  badges: { marginTop: SPACING.xs },
  action: { paddingBottom: SPACING.md },
});
