import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/src/components/Chip';
import { Field } from '@/src/components/form/Field';
import type { EditorForm } from '@/src/components/form/useEditorForm';
import { Section } from '@/src/components/layout/Section';
import { useFormatter } from '@/src/core/formatter';
import type { TreatmentExtent } from '@/src/domain/doses';
import type { Draft, Entry, MyProduct, ProductLine } from '@/src/domain/records';
import { isLineOfProduct } from '@/src/domain/treatments/lineProducts';
import {
  findLastProductUse,
  sortProductsByRecentUse,
} from '@/src/domain/treatments/rememberedValues';
import { ProductPickerSheet } from '@/src/features/products/ProductPickerSheet';
import { useMyProducts } from '@/src/stores/records';

import type { CheckContext } from '../checks/useLineChecks';
import { useRecentEntries } from '../useRecentEntries';
import { addLine, removeLine, updateLine } from './lineChanges';
import { ProductLineCard } from './ProductLineCard';
import type { TreatmentValues } from './treatmentValues';

interface ProductLinesSectionProps {
  form: EditorForm<TreatmentValues>;
  draft: Draft<Entry>;
  /** The form's lines as a save would store them. */
  storedLines: readonly ProductLine[];
  extent: TreatmentExtent;
  checkContext: CheckContext;
}

const SUGGESTED_PRODUCT_COUNT = 6;

export function ProductLinesSection({
  form,
  draft,
  storedLines,
  extent,
  checkContext,
}: ProductLinesSectionProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const products = useMyProducts();
  const recentEntries = useRecentEntries();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { values } = form;
  const { productLines } = values;

  const isInTank = (product: MyProduct): boolean =>
    productLines.some((line) => isLineOfProduct(line, product));
  const suggestedProducts = sortProductsByRecentUse(products, recentEntries)
    .filter((product) => !isInTank(product))
    .slice(0, SUGGESTED_PRODUCT_COUNT);

  /** The first product of a blank treatment replaces an untouched water rate with its own last one. */
  function getWaterChanges(
    product: MyProduct,
    lastWaterLHa: string | null | undefined,
  ): Partial<TreatmentValues> {
    const isBlank = productLines.length === 0 && draft.treatment?.productLines.length === 0;
    const isUntouched = values.waterLHa === formatter.formatInput(draft.treatment?.waterLHa);
    const hasOwnRate = Boolean(lastWaterLHa) || product.kind === 'fertiliser';
    return isBlank && isUntouched && hasOwnRate
      ? { waterLHa: formatter.formatInput(lastWaterLHa) }
      : {};
  }

  function addProduct(product: MyProduct): void {
    if (isInTank(product)) return;
    const lastUse = findLastProductUse(recentEntries, product, checkContext.crops);
    form.setValues({
      ...addLine(values, product, lastUse, formatter),
      ...getWaterChanges(product, lastUse?.treatment.waterLHa),
    });
  }

  return (
    <Section title={t('entries.fields.products')}>
      {storedLines.map((line, index) => (
        <ProductLineCard
          key={line.id}
          line={line}
          doseBinding={form.bindText(`productLines.${index}.dose`)}
          extent={extent}
          checkContext={checkContext}
          onChange={(changes) => form.setValues((current) => updateLine(current, line.id, changes))}
          onRemove={() => form.setValues((current) => removeLine(current, line.id))}
        />
      ))}
      <Field
        label={t('entries.fields.products')}
        isLabelHidden
        error={form.getError('productLines')}
      >
        {/* The key scrolls the row back to its first chip after each added product. */}
        <ChipRow key={productLines.length} isScrollable>
          <Chip
            isAction
            icon={Plus}
            label={t('entries.lines.add')}
            onPress={() => setIsPickerOpen(true)}
          />
          {suggestedProducts.map((product) => (
            <Chip
              key={product.id}
              icon={History}
              label={product.name}
              onPress={() => addProduct(product)}
            />
          ))}
        </ChipRow>
      </Field>
      <ProductPickerSheet
        isOpen={isPickerOpen}
        onPick={addProduct}
        onClose={() => setIsPickerOpen(false)}
      />
    </Section>
  );
}
