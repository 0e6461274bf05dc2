import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { SIZES, SPACING } from '@/src/core/theme/tokens';
import { useRecordsStore } from '@/src/stores/records';
import { useIsOnline, useUnsentCount, useSyncStatus } from '@/src/stores/syncStatus';

const APPEARANCES = {
  refused: { icon: CloudAlert, color: 'danger' },
  offline: { icon: CloudOff, color: 'textSecondary' },
  failing: { icon: CloudOff, color: 'warning' },
  waiting: { icon: CloudUpload, color: 'textSecondary' },
  downloading: { icon: CloudDownload, color: 'textSecondary' },
  saved: { icon: CloudCheck, color: 'textSecondary' },
} as const;

type IndicatorState = keyof typeof APPEARANCES;

function useIndicatorState(refusedCount: number, unsentCount: number): IndicatorState {
  const isOnline = useIsOnline();
  const isFailing = useSyncStatus((status) => status.lastError !== null);
  const isPartial = useRecordsStore((records) => records.isPartial);
  if (refusedCount > 0) return 'refused';
  if (!isOnline) return 'offline';
  if (isFailing) return 'failing';
  if (unsentCount > 0) return 'waiting';
  return isPartial ? 'downloading' : 'saved';
}

/** The sync state in a tab's header. It opens the Not sent screen. */
export function SyncIndicator(): ReactNode {
  const { t } = useTranslation();
  const unsentCount = useUnsentCount();
  const refusedCount = useRecordsStore(
    (records) => [...records.unsentByKey.values()].filter(({ refusal }) => refusal).length,
  );
  const state = useIndicatorState(refusedCount, unsentCount);
  const { icon, color } = APPEARANCES[state];
  const total = refusedCount || unsentCount;
  const statusTexts = [t(`sync.status.${state}`, { total })];
  if (total > 0 && (state === 'offline' || state === 'failing')) {
    statusTexts.push(t('sync.status.waiting', { total }));
  }

  return (
    <Touchable
      aria-label={t('sync.status.label', { status: statusTexts.join(', ') })}
      onPress={() => router.push('/not-sent')}
      style={styles.indicator}
    >
      <Icon icon={icon} size={24} color={color} />
      {total > 0 && (
        <Text variant="label" color={color} maxFontSizeMultiplier={1.4} isTabular>
          {total}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: {
    minWidth: SIZES.touchTarget,
    height: SIZES.touchTarget,
    paddingHorizontal: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
