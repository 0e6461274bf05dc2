import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { useToday } from '@/src/components/useToday';
import { createStyles } from '@/src/core/theme/theme';
import { RADIUS, SIZES, SPACING } from '@/src/core/theme/tokens';
import { findOverdueEntries } from '@/src/domain/filters';
import { useEntries } from '@/src/stores/records';

/** Leads to the plans whose day has passed, which newer entries push far down the list. */
export function OverdueNotice({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const overdueCount = findOverdueEntries(useEntries(), useToday()).length;
  if (overdueCount === 0) return null;
  return (
    <Touchable style={styles.notice} onPress={onPress}>
      <Icon icon={ClockAlert} size={20} color="danger" />
      <Text variant="label" color="danger" style={styles.title}>
        {t('journal.overdue.count', { count: overdueCount })}
      </Text>
      <Text variant="secondaryMedium" color="danger">
        {t('journal.overdue.show')}
      </Text>
      <Icon icon={ChevronRight} size={18} color="danger" />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  notice: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.dangerSoft,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  title: { flex: 1 },
}));
