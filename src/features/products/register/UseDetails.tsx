import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/Icon';
import { Column } from '@/src/components/layout/Section';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { ValueRow } from '@/src/components/ValueRow';
import { useFormatter } from '@/src/core/formatter';
import { SIZES, SPACING } from '@/src/core/theme/tokens';
import { findThreatByName, splitThreatNames } from '@/src/domain/threats';

import type { RegisterUse } from './types';

function RegisterText({ label, text }: { label: string; text: string | null }): ReactNode {
  if (!text) return null;
  return (
    <View>
      <Text variant="label">{label}</Text>
      <Text variant="secondary">{text}</Text>
    </View>
  );
}

interface UseDetailsProps {
  use: RegisterUse;
  /** False in the starter register, whose dose text only repeats the figures. */
  hasRegisterText: boolean;
  children: ReactNode;
}

/** One use: its threats and figures, then `children`, then the register's own wording. */
export function UseDetails({ use, hasRegisterText, children }: UseDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity, language } = useFormatter();
  // Only the text tells when each of several limits in one unit applies.
  const unitCount = new Set(use.maxDoses.map(({ unit }) => unit)).size;
  const [isTextShown, setIsTextShown] = useState(
    unitCount === 0 || unitCount < use.maxDoses.length,
  );
  const threatNames = splitThreatNames(use.threat).map(
    (name) => (language === 'en' && findThreatByName(name)?.nameEn) || name,
  );
  const maxDoses = use.maxDoses.map(({ value, unit }) => formatQuantity(value, unit));

  return (
    <Column gap="sm">
      {threatNames.length > 0 && (
        <Text variant="bodyMedium" color="primary">
          {[...new Set(threatNames)].join(', ')}
        </Text>
      )}
      {maxDoses.length > 0 && (
        <ValueRow
          isCompact
          isStrong
          label={t('products.uses.maxDose')}
          value={maxDoses.join('; ')}
        />
      )}
      {maxDoses.length === 0 && !hasRegisterText && (
        <ValueRow isCompact label={t('products.uses.dose')} value={t('products.uses.seeLabel')} />
      )}
      {use.bbchRange && (
        <ValueRow
          isCompact
          label={t('products.uses.stage')}
          value={`BBCH ${use.bbchRange.replaceAll('-', '–')}`}
        />
      )}
      {!use.bbchRange && use.timing && !isTextShown && (
        <Text variant="secondary" numberOfLines={3}>
          {use.timing}
        </Text>
      )}
      {children}
      {hasRegisterText && Boolean(use.dose || use.timing) && (
        <Touchable
          aria-expanded={isTextShown}
          onPress={() => setIsTextShown(!isTextShown)}
          style={styles.toggle}
        >
          <Text variant="secondaryMedium" color="textSecondary" style={styles.toggleLabel}>
            {t('products.uses.showText')}
          </Text>
          <Icon icon={isTextShown ? ChevronUp : ChevronDown} size={20} color="textSecondary" />
        </Touchable>
      )}
      {hasRegisterText && isTextShown && (
        <>
          <RegisterText label={t('products.uses.dose')} text={use.dose} />
          <RegisterText label={t('products.uses.timing')} text={use.timing} />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: SIZES.touchTarget,
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
  },
  toggleLabel: { flex: 1 },
});
