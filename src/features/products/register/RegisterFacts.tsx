import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RowCard } from '@/src/components/Card';
import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { useToday } from '@/src/components/useToday';
import { ValueRow } from '@/src/components/ValueRow';
import { useFormatter } from '@/src/core/formatter';
import { joinDetails } from '@/src/core/text';
import { SIZES, SPACING } from '@/src/core/theme/tokens';
import type { RegisterProduct } from '@/src/domain/records';

import { getPermitStatus } from './getPermitStatus';

export function RegisterFacts({ product }: { product: RegisterProduct }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const isPermitValid = getPermitStatus(product, useToday()).state === 'valid';
  const substances = product.activeSubstances.map(({ name, content }) =>
    joinDetails([name, content]),
  );
  return (
    <RowCard>
      <ValueRow label={t('products.detail.permitNo')} value={product.permitNo} />
      {substances.length > 0 && (
        <ValueRow label={t('products.detail.substances')} value={substances.join('\n')} />
      )}
      {!isPermitValid && product.saleByDate && (
        <ValueRow
          label={t('products.detail.saleBy')}
          value={formatDay(product.saleByDate, 'numeric')}
        />
      )}
      {product.useByDate && product.useByDate !== product.permitExpiry && (
        <ValueRow
          label={t('products.detail.useBy')}
          value={formatDay(product.useByDate, 'numeric')}
        />
      )}
      <Touchable
        onPress={() => router.push(`/register/${product.registerId}/label`)}
        style={styles.labelRow}
      >
        <Icon icon={FileText} color="primary" />
        <Text variant="bodyStrong" color="primary" style={styles.labelText}>
          {t('products.detail.label')}
        </Text>
        <Icon icon={ChevronRight} size={20} color="textSecondary" />
      </Touchable>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  labelRow: {
    minHeight: SIZES.field,
    paddingVertical: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  labelText: { flex: 1 },
});
