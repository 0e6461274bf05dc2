import { router, useIsFocused } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/Button';
import { FormSheet } from '@/src/components/form/FormSheet';
import { useEditorForm } from '@/src/components/form/useEditorForm';
import { Column } from '@/src/components/layout/Section';
import { Text } from '@/src/components/Text';
import { useFormatter } from '@/src/core/formatter';
import { joinDetails } from '@/src/core/text';
import { formatCropName } from '@/src/domain/crops';
import type { MyProduct } from '@/src/domain/records';
import { findRecord, saveRecord } from '@/src/stores/records';

import { LabelValueFields } from './LabelValueFields';
import { findLabelValues, replaceLabelValues, type LabelValues } from './myProducts';
import { labelValuesSchema, toLabelFormValues } from './productForm';

interface LabelValuesSheetProps {
  isOpen: boolean;
  product: MyProduct;
  crop: string;
  /** Called after the product is saved, before `onClose`. */
  onSaved?: (values: LabelValues) => void;
  onClose: () => void;
}

function OpenLabelValuesSheet({
  product,
  crop,
  onSaved,
  onClose,
}: LabelValuesSheetProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const isScreenFocused = useIsFocused();
  const form = useEditorForm({
    initialValues: toLabelFormValues(crop, findLabelValues(product, crop)),
    schema: labelValuesSchema,
    onSave: async (values) => {
      const currentProduct = findRecord('products', product.id) ?? product;
      await saveRecord('products', replaceLabelValues(currentProduct, values));
      onSaved?.(values);
      onClose();
    },
  });

  // The sheet hides while the label covers its screen, and returns with the typed values.
  if (!isScreenFocused) return null;
  return (
    <FormSheet
      title={t('products.labelValues.title')}
      submitLabel={t('common.actions.save')}
      form={form}
      onClose={onClose}
    >
      <Column gap="xs">
        <Text variant="bodyStrong">
          {joinDetails([product.name, formatCropName(crop, language)])}
        </Text>
        <Text variant="secondary">{t('products.labelValues.hint')}</Text>
      </Column>
      <LabelValueFields
        phiDays={form.bindText('phiDays')}
        maxApplications={form.bindText('maxApplications')}
      />
      {product.registerId && (
        <Button
          variant="soft"
          icon={FileText}
          label={t('products.labelValues.openLabel')}
          onPress={() => router.push(`/register/${product.registerId}/label`)}
        />
      )}
    </FormSheet>
  );
}

/** Edits the pre-harvest interval and the application limit of one product for one crop. */
export function LabelValuesSheet(props: LabelValuesSheetProps): ReactNode {
  return props.isOpen ? <OpenLabelValuesSheet {...props} /> : null;
}
