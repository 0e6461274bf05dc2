import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { useFormatter } from '@/src/core/formatter';
import { SPACING } from '@/src/core/theme/tokens';

import type { LineChecks } from './useLineChecks';

const SUBJECTS = ['permit', 'crop', 'dose', 'applications'] as const;
const STATUS_APPEARANCES = {
  ok: { icon: Check, color: 'primary', textKey: 'checks.passed' },
  unknown: { icon: CircleQuestionMark, color: 'textSecondary', textKey: 'checks.unknown' },
} as const;

function StatusLine({
  checks,
  status,
}: {
  checks: LineChecks;
  status: 'ok' | 'unknown';
}): ReactNode {
  const { t } = useTranslation();
  const { applications } = checks;
  const { icon, color, textKey } = STATUS_APPEARANCES[status];
  const subjects = SUBJECTS.filter((subject) => checks[subject]?.status === status).map(
    (subject) =>
      subject === 'applications' && applications.status === 'ok'
        ? t('checks.applications.withinLimit', applications)
        : t(`checks.subjects.${subject}`),
  );
  if (subjects.length === 0) return null;
  return (
    <View style={styles.line}>
      <Icon icon={icon} size={16} color={color} />
      <Text variant="caption" color={color} style={styles.text}>
        {t(textKey, { subjects: subjects.join(', ') })}
      </Text>
    </View>
  );
}

/** Names the checks that passed and those that are unknown, with the register's edition date. */
export function LineCheckSummary({ checks }: { checks: LineChecks }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const { product, registerProduct, isProtectionProduct, isRegisterLoading } = checks;
  if (!isProtectionProduct || isRegisterLoading) return null;
  return (
    <View style={styles.summary}>
      <StatusLine checks={checks} status="ok" />
      <StatusLine checks={checks} status="unknown" />
      <Text variant="caption" color="textSecondary">
        {registerProduct
          ? t('checks.edition', { day: formatDay(registerProduct.editionDate, 'numeric') })
          : t(product && !product.registerId ? 'checks.notLinked' : 'checks.registerUnavailable')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs },
  line: { flexDirection: 'row', gap: 6 },
  text: { flex: 1 },
});
