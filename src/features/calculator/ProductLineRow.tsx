import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/src/components/Button';
import { FieldRow } from '@/src/components/form/FieldRow';
import { UnitSelect } from '@/src/components/form/SelectField';
import { DecimalField } from '@/src/components/form/TextField';
import type { TextBinding } from '@/src/components/form/useEditorForm';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { useFormatter } from '@/src/core/formatter';
import { SIZES, SPACING } from '@/src/core/theme/tokens';
import { SPRAY_DOSE_UNITS } from '@/src/domain/calculator';
import type { DoseUnit } from '@/src/domain/records';

import type { CalculatorLine } from './calculatorForm';

interface ProductLineRowProps {
  line: CalculatorLine;
  /** The product's name, or its number while none is chosen. */
  name: string;
  dose: TextBinding;
  onChangeUnit: (doseUnit: DoseUnit) => void;
  onChooseProduct: () => void;
  onRemove?: () => void;
}

export function ProductLineRow({
  line: { product, doseUnit },
  name,
  dose,
  onChangeUnit,
  onChooseProduct,
  onRemove,
}: ProductLineRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatUnit } = useFormatter();
  // A long unit such as "ml/100 m²" would leave no room for the dose beside the name.
  const minFieldWidth = doseUnit.includes('/100') ? 180 : 140;
  return (
    <View style={styles.row}>
      <View style={styles.fields}>
        <FieldRow minWidth={minFieldWidth}>
          <Touchable
            aria-label={product ? t('calculator.changeProduct', { name }) : undefined}
            onPress={onChooseProduct}
            style={styles.product}
          >
            <Text variant="bodyStrong" color={product ? 'text' : 'primary'}>
              {product ? name : t('calculator.chooseProduct')}
            </Text>
            <Text variant="secondary">{product ? product.permitNo : t('common.optional')}</Text>
          </Touchable>
          <DecimalField
            label={t('calculator.dose')}
            isLabelHidden
            accessibleName={t('calculator.doseOf', { name })}
            placeholder={t('calculator.dose')}
            trailing={
              <UnitSelect
                label={t('calculator.doseUnitOf', { name })}
                options={SPRAY_DOSE_UNITS.map((unit) => ({ value: unit, label: formatUnit(unit) }))}
                value={doseUnit}
                onChange={onChangeUnit}
              />
            }
            {...dose}
          />
        </FieldRow>
      </View>
      {onRemove && (
        <View style={styles.removeButton}>
          <IconButton
            icon={X}
            color="textSecondary"
            label={t('calculator.removeProduct', { name })}
            onPress={onRemove}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md, flexDirection: 'row', alignItems: 'flex-start' },
  fields: { flex: 1 },
  product: { minHeight: SIZES.field, justifyContent: 'center' },
  removeButton: { marginTop: 2, marginRight: -SPACING.md },
});
