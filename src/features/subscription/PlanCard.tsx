import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Divider } from '@/src/components/Card';
import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { createStyles } from '@/src/core/theme/theme';
import { SPACING } from '@/src/core/theme/tokens';

const BENEFITS = ['entries', 'record', 'devices'] as const;

/** The yearly plan and what it gives. `children` is the price, where the store can name one. */
export function PlanCard({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="bodyStrong">{t('subscription.plan.name')}</Text>
        {children}
      </View>
      <Divider />
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <Icon icon={Check} color="primary" />
          <Text style={styles.benefitText}>{t(`subscription.benefits.${benefit}`)}</Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { borderColor: colors.primary },
  header: { gap: SPACING.xs },
  benefit: { flexDirection: 'row', gap: SPACING.md },
  benefitText: { flex: 1 },
}));
