import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { EditorScreen } from '@/src/components/form/EditorScreen';
import { SegmentsField } from '@/src/components/form/SelectField';
import { TextField } from '@/src/components/form/TextField';
import { useEditorForm, type EditorForm } from '@/src/components/form/useEditorForm';
import { Section } from '@/src/components/layout/Section';
import { showToast } from '@/src/components/overlays/Toast';
import { MissingRecordScreen } from '@/src/components/states/MissingRecordScreen';
import { Text } from '@/src/components/Text';
import { getCropKey } from '@/src/domain/crops';
import type { Draft, MyProduct } from '@/src/domain/records';
import { CropField } from '@/src/features/plots/CropField';
import { findRecord, saveRecord, useMyProducts } from '@/src/stores/records';

import { LabelValueFields } from './LabelValueFields';
import { areNamesEqual, buildOwnProduct, PRODUCT_KINDS } from './myProducts';
import {
  createProductSchema,
  toLabelFormValues,
  toProductFormValues,
  type ProductFormValues,
} from './productForm';
import { useMyCrops } from './useMyCrops';

function LabelValuesEditor({ form }: { form: EditorForm<ProductFormValues> }): ReactNode {
  const { t } = useTranslation();
  const rows = form.values.labelValues;
  const nextCrop = useMyCrops().find(
    (myCrop) => !rows.some(({ crop }) => getCropKey(crop) === getCropKey(myCrop)),
  );
  return (
    <Section title={t('products.labelValues.title')}>
      <Text variant="secondary">{t('products.labelValues.hint')}</Text>
      {rows.map((row, index) => (
        <Card key={index}>
          <CropField
            label={t('products.labelValues.crop')}
            value={row.crop}
            error={
              form.getError(`labelValues.${index}.crop`) ?? form.getError(`labelValues.${index}`)
            }
            onChange={({ name }) => form.setValue(`labelValues.${index}.crop`, name)}
          />
          <LabelValueFields
            phiDays={form.bindText(`labelValues.${index}.phiDays`)}
            maxApplications={form.bindText(`labelValues.${index}.maxApplications`)}
          />
          <Button
            variant="dangerText"
            icon={Trash}
            label={t('products.labelValues.removeCrop')}
            onPress={() => form.setValues({ labelValues: rows.filter((item) => item !== row) })}
          />
        </Card>
      ))}
      <Button
        variant="outline"
        icon={Plus}
        label={t('products.labelValues.addCrop')}
        onPress={() =>
          form.setValues({ labelValues: [...rows, toLabelFormValues(nextCrop ?? '')] })
        }
      />
    </Section>
  );
}

function ProductEditor({
  product,
  isNew,
}: {
  product: Draft<MyProduct>;
  isNew: boolean;
}): ReactNode {
  const { t } = useTranslation();
  // The register has namesakes with different permits, so a saved name always stays valid.
  const takenNames = useMyProducts()
    .filter(({ id, name }) => id !== product.id && (isNew || !areNamesEqual(name, product.name)))
    .map(({ name }) => name);
  const form = useEditorForm({
    initialValues: toProductFormValues(product),
    schema: createProductSchema(takenNames),
    onSave: async (fields) => {
      const permitNo = fields.kind === 'ppp' ? fields.permitNo : null;
      await saveRecord('products', { ...product, ...fields, permitNo });
      showToast(t('products.editor.saved'));
    },
  });
  const isOwn = !product.registerId;
  const isProtection = form.values.kind === 'ppp';

  return (
    <EditorScreen
      title={t(isNew ? 'products.editor.newTitle' : 'products.editor.editTitle')}
      submitLabel={t('products.editor.save')}
      form={form}
    >
      {isOwn && (
        <SegmentsField
          label={t('products.editor.kind')}
          options={PRODUCT_KINDS.map((value) => ({ value, label: t(`products.kinds.${value}`) }))}
          value={form.values.kind}
          onChange={(kind) => form.setValues({ kind })}
        />
      )}
      <TextField
        {...form.bindText('name')}
        label={t('products.editor.name')}
        placeholder={t('products.editor.nameExample')}
      />
      {isOwn && isProtection && (
        <TextField
          {...form.bindText('permitNo')}
          isOptional
          autoCorrect={false}
          label={t('products.detail.permitNo')}
          placeholder={t('products.editor.permitNoExample')}
        />
      )}
      <TextField
        {...form.bindText('notes')}
        isOptional
        multiline
        label={t('products.detail.notes')}
        placeholder={t('products.editor.notesExample')}
      />
      {(isProtection || form.values.labelValues.length > 0) && <LabelValuesEditor form={form} />}
    </EditorScreen>
  );
}

export function NewProductScreen(): ReactNode {
  const { name = '' } = useLocalSearchParams<{ name?: string }>();
  const [product] = useState(() => buildOwnProduct(name.trim(), 'fertiliser'));
  return <ProductEditor product={product} isNew />;
}

export function EditProductScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  // Read once, so that a deletion on another device does not discard the typed changes.
  const [product] = useState(() => findRecord('products', id));
  return product ? <ProductEditor product={product} isNew={false} /> : <MissingRecordScreen />;
}
