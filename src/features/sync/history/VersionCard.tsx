import GitCompare from 'lucide-react-native/icons/git-compare';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/src/components/Badge';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { Column } from '@/src/components/layout/Section';
import { Text } from '@/src/components/Text';
import { useFormatter } from '@/src/core/formatter';
import { createStyles } from '@/src/core/theme/theme';
import { RADIUS, SPACING } from '@/src/core/theme/tokens';
import type { Entry } from '@/src/domain/records';
import { useEntrySettings } from '@/src/features/entries/useEntrySettings';
import { useContractors, usePlots } from '@/src/stores/records';

import { compareVersions, type FieldDifference } from './compareVersions';
import { formatInstant } from './formatInstant';
import type { HistoryVersion } from './useEntryHistory';

function DifferenceRow({ label, versionValue, currentValue }: FieldDifference): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      <View style={styles.values}>
        <View style={[styles.value, styles.versionValue]}>
          <Text variant="caption" color="warning">
            {t('sync.history.inThisVersion')}
          </Text>
          <Text variant="bodyStrong">{versionValue ?? t('sync.history.noValue')}</Text>
        </View>
        <View style={styles.value}>
          <Text variant="caption" color="textSecondary">
            {t('sync.history.now')}
          </Text>
          <Text>{currentValue ?? t('sync.history.noValue')}</Text>
        </View>
      </View>
    </Column>
  );
}

interface VersionCardProps {
  version: HistoryVersion;
  current: Entry;
  onRestore: () => void;
}

/** One version, as the fields in which it differs from the current one. */
export function VersionCard({ version, current, onRestore }: VersionCardProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { areaUnit } = useEntrySettings();
  const plots = usePlots();
  const contractors = useContractors();
  const { entry, isConflict } = version;
  const differences = compareVersions(entry, current, { plots, contractors, areaUnit, language });
  const time = formatInstant(entry.updatedAt, language);

  return (
    <Card>
      <Column gap="xs">
        <Text variant="bodyStrong">
          {entry.deletedAt ? t('sync.history.deletedAt', { time }) : time}
        </Text>
        {isConflict && (
          <Badge tone="planned" icon={GitCompare} label={t('sync.history.conflict')} />
        )}
        {isConflict && <Text variant="secondary">{t('sync.history.conflictHint')}</Text>}
        {differences.length === 0 && (
          <Text variant="secondary">{t('sync.history.noDifferences')}</Text>
        )}
      </Column>
      {differences.map((difference) => (
        <DifferenceRow key={difference.label} {...difference} />
      ))}
      {differences.length > 0 && (
        <Button
          variant="soft"
          icon={RotateCcw}
          label={t('sync.history.restore')}
          onPress={onRestore}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  values: { flexDirection: 'row', gap: SPACING.xs },
  value: {
    flex: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.chip,
    backgroundColor: colors.surfaceMuted,
  },
  versionValue: { backgroundColor: colors.warningSoft },
}));
