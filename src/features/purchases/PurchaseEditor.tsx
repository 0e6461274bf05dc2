import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/src/components/Badge';
import { Button } from '@/src/components/Button';
import { DateField } from '@/src/components/form/DateField';
import { EditorScreen } from '@/src/components/form/EditorScreen';
import { PickerField } from '@/src/components/form/PickerField';
import { UnitSelect } from '@/src/components/form/SelectField';
import { DecimalField, TextField } from '@/src/components/form/TextField';
import { useEditorForm } from '@/src/components/form/useEditorForm';
import { Column } from '@/src/components/layout/Section';
import { ConfirmDialog } from '@/src/components/overlays/ConfirmDialog';
import { showToast } from '@/src/components/overlays/Toast';
import { useFormatter } from '@/src/core/formatter';
import type { MyProduct } from '@/src/domain/records';
import { PURCHASE_UNITS } from '@/src/domain/stock/purchases';
import { ProductPickerSheet } from '@/src/features/products/ProductPickerSheet';
import { deleteRecord, getRecords, saveRecord } from '@/src/stores/records';

import {
  calculateTypedUnitPrice,
  purchaseSchema,
  suggestUnit,
  type PurchaseFormValues,
} from './purchaseForm';

interface PurchaseEditorProps {
  id: string;
  isNew: boolean;
  initialValues: PurchaseFormValues;
}

export function PurchaseEditor({ id, isNew, initialValues }: PurchaseEditorProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatUnit } = useFormatter();
  const [openOverlay, setOpenOverlay] = useState<'product' | 'deletion' | null>(null);
  const [isDeleted, setIsDeleted] = useState(false);
  const form = useEditorForm({
    initialValues,
    schema: purchaseSchema,
    async onSave(output) {
      await saveRecord('purchases', { id, ...output });
      showToast(t('purchases.editor.saved'));
    },
  });
  const { values } = form;
  const unitPrice = calculateTypedUnitPrice(values);

  function pickProduct(product: MyProduct): void {
    const unit = values.quantity ? values.unit : suggestUnit(product, getRecords().purchases);
    form.setValues({ productRef: product.id, productName: product.name, unit });
    setOpenOverlay(null);
  }

  async function deletePurchase(): Promise<void> {
    await deleteRecord('purchases', id);
    showToast(t('purchases.deletion.done'));
    setIsDeleted(true);
  }

  return (
    <EditorScreen
      title={t(isNew ? 'purchases.editor.newTitle' : 'purchases.editor.editTitle')}
      submitLabel={t('purchases.editor.save')}
      // A deletion leaves the editor as a save does, without the unsaved-changes question.
      form={{ ...form, isSaved: form.isSaved || isDeleted }}
    >
      <PickerField
        label={t('purchases.editor.product')}
        value={values.productName}
        error={form.getError('productRef')}
        onPress={() => setOpenOverlay('product')}
      />
      <DateField
        label={t('purchases.editor.date')}
        value={values.date}
        onChange={(day) => form.setValue('date', day)}
      />
      <DecimalField
        label={t('purchases.editor.quantity')}
        placeholder={t('purchases.editor.quantityPlaceholder')}
        trailing={
          <UnitSelect
            label={t('purchases.editor.unit')}
            options={PURCHASE_UNITS.map((unit) => ({ value: unit, label: formatUnit(unit) }))}
            value={values.unit}
            onChange={(unit) => form.setValue('unit', unit)}
          />
        }
        {...form.bindText('quantity')}
      />
      <Column gap="sm">
        <DecimalField
          label={t('purchases.editor.price')}
          placeholder={t('purchases.editor.pricePlaceholder')}
          unit={t('purchases.editor.currency')}
          hint={t('purchases.editor.priceHint')}
          {...form.bindText('pricePln')}
        />
        {unitPrice && (
          <Badge
            tone="primary"
            label={t('purchases.editor.unitPrice', {
              price: formatMoney(unitPrice.value),
              unit: formatUnit(unitPrice.measure),
            })}
          />
        )}
      </Column>
      <TextField
        label={t('purchases.editor.seller')}
        placeholder={t('purchases.editor.sellerPlaceholder')}
        isOptional
        autoCapitalize="words"
        {...form.bindText('seller')}
      />
      <TextField
        label={t('purchases.editor.invoiceNo')}
        placeholder={t('purchases.editor.invoiceNoPlaceholder')}
        isOptional
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.bindText('invoiceNo')}
      />
      {!isNew && (
        <Button
          variant="dangerText"
          icon={Trash}
          label={t('purchases.deletion.action')}
          onPress={() => setOpenOverlay('deletion')}
        />
      )}
      <ProductPickerSheet
        isOpen={openOverlay === 'product'}
        onPick={pickProduct}
        onClose={() => setOpenOverlay(null)}
      />
      <ConfirmDialog
        isOpen={openOverlay === 'deletion'}
        title={t('purchases.deletion.title', {
          name: initialValues.productName || t('purchases.unknownProduct'),
        })}
        message={t('purchases.deletion.message')}
        confirmLabel={t('common.actions.delete')}
        onConfirm={deletePurchase}
        onClose={() => setOpenOverlay(null)}
      />
    </EditorScreen>
  );
}
