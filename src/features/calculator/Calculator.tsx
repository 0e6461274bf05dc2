import LandPlot from 'lucide-react-native/icons/land-plot';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/Button';
import { RowCard } from '@/src/components/Card';
import { Chip, ChipRow } from '@/src/components/Chip';
import { InvalidSubmitCountContext } from '@/src/components/form/Field';
import { useEditorForm } from '@/src/components/form/useEditorForm';
import { goBack } from '@/src/components/layout/navigation';
import { Screen } from '@/src/components/layout/Screen';
import { Column, Section } from '@/src/components/layout/Section';
import { EmptyState } from '@/src/components/states/EmptyState';
import { getToday } from '@/src/core/dates';
import { useFormatter, type Formatter } from '@/src/core/formatter';
import { SPRAY_DOSE_UNITS } from '@/src/domain/calculator';
import { inferMeasure } from '@/src/domain/doses';
import { sumPlotAreas } from '@/src/domain/ground';
import type { MyProduct } from '@/src/domain/records';
import { findLastProductUse, listRecentEntries } from '@/src/domain/treatments/rememberedValues';
import { openTreatmentDraft } from '@/src/features/entries/openTreatmentDraft';
import { PlotPickerSheet } from '@/src/features/plots/PlotPickerSheet';
import { ProductPickerSheet } from '@/src/features/products/ProductPickerSheet';
import { getRecords } from '@/src/stores/records';

import { bindLiveText } from './bindLiveText';
import {
  calculateFromValues,
  calculatorSchema,
  convertArea,
  createEmptyLine,
  type CalculatorLine,
  type CalculatorValues,
} from './calculatorForm';
import { FillList } from './FillList';
import { ProductLineRow } from './ProductLineRow';
import { SprayerFields } from './SprayerFields';
import { useStoreSprayerSettings } from './sprayerSettings';
import { SprayTotals } from './SprayTotals';

interface CalculatorProps {
  initialValues: CalculatorValues;
  /** The calculator was opened from a treatment, so it offers no second one. */
  isForExistingTreatment: boolean;
}

interface ProductRequest {
  lineKey: string;
  /** "Create treatment" asked for the product, and continues once it is chosen. */
  isForTreatment: boolean;
}

/** Takes the dose of the product's last treatment, unless one was typed before the product was chosen. */
function assignProduct(
  line: CalculatorLine,
  product: MyProduct,
  formatter: Formatter,
): CalculatorLine {
  const { id, name, permitNo } = product;
  const namedLine = { ...line, product: { id, name, permitNo } };
  const isReplacement = line.product !== null && line.product.id !== id;
  if (line.dose && !isReplacement) return namedLine;
  const recentEntries = listRecentEntries(getRecords().entries, getToday());
  const lastLine = findLastProductUse(recentEntries, product, [])?.line;
  if (lastLine && SPRAY_DOSE_UNITS.includes(lastLine.doseUnit)) {
    return {
      ...namedLine,
      dose: formatter.formatInput(lastLine.dose),
      doseUnit: lastLine.doseUnit,
    };
  }
  return { ...namedLine, dose: '', doseUnit: inferMeasure(name) === 'l' ? 'l/ha' : 'kg/ha' };
}

export function Calculator({ initialValues, isForExistingTreatment }: CalculatorProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [productRequest, setProductRequest] = useState<ProductRequest | null>(null);
  const [isPlotPickerOpen, setIsPlotPickerOpen] = useState(false);

  function createTreatment(submittedValues: CalculatorValues): void {
    const result = calculateFromValues(submittedValues);
    if (!result) return;
    const unnamedLine = result.lines.find(({ product }) => !product);
    if (unnamedLine) {
      setProductRequest({ lineKey: unnamedLine.key, isForTreatment: true });
      return;
    }
    openTreatmentDraft({
      plotIds: submittedValues.plotIds,
      waterLHa: result.settings.waterLHa,
      productLines: result.lines.flatMap(({ product, dose, doseUnit }) =>
        product ? [{ productRef: product.id, productName: product.name, dose, doseUnit }] : [],
      ),
    });
  }

  const form = useEditorForm({
    initialValues,
    schema: calculatorSchema,
    async onSave(_output, submittedValues) {
      createTreatment(submittedValues);
      // The calculator stays usable after the editor closes.
      return false;
    },
  });
  const { values } = form;
  const calculation = calculateFromValues(values);
  useStoreSprayerSettings(calculation?.settings);

  function getLineName({ key, product }: CalculatorLine): string {
    const number = values.lines.findIndex((line) => line.key === key) + 1;
    return product?.name ?? t('calculator.unnamedProduct', { number });
  }

  function pickProduct(product: MyProduct): void {
    const lines = values.lines.map((line) =>
      line.key === productRequest?.lineKey ? assignProduct(line, product, formatter) : line,
    );
    form.setValues({ lines });
    setProductRequest(null);
    if (productRequest?.isForTreatment) createTreatment({ ...values, lines });
  }

  function addLine(): void {
    const blankLine = values.lines.find(({ product, dose }) => !product && !dose);
    const line = blankLine ?? createEmptyLine();
    if (!blankLine) form.setValues({ lines: [...values.lines, line] });
    setProductRequest({ lineKey: line.key, isForTreatment: false });
  }

  function removeLine({ key }: CalculatorLine): void {
    form.setValues({ lines: values.lines.filter((line) => line.key !== key) });
  }

  function pickPlots(plotIds: string[]): void {
    const plots = getRecords().plots.filter(({ id }) => plotIds.includes(id));
    const area = plots.length > 0 ? convertArea(sumPlotAreas(plots), values.areaUnit) : null;
    form.setValues({ plotIds, area: formatter.formatInput(area) });
  }

  const footer = isForExistingTreatment ? (
    <Button label={t('calculator.backToTreatment')} onPress={goBack} />
  ) : (
    <Button label={t('calculator.createTreatment')} onPress={form.submit} />
  );
  const productNames = calculation?.lines.map(getLineName) ?? [];

  return (
    <Screen title={t('calculator.title')} footer={footer}>
      <InvalidSubmitCountContext value={form.invalidSubmitCount}>
        <Column>
          <SprayerFields form={form} />
          <RowCard>
            {values.lines.map((line, index) => (
              <ProductLineRow
                key={line.key}
                line={line}
                name={getLineName(line)}
                dose={bindLiveText(form, `lines.${index}.dose`)}
                onChangeUnit={(unit) => form.setValue(`lines.${index}.doseUnit`, unit)}
                onChooseProduct={() =>
                  setProductRequest({ lineKey: line.key, isForTreatment: false })
                }
                onRemove={values.lines.length > 1 ? () => removeLine(line) : undefined}
              />
            ))}
          </RowCard>
          <ChipRow>
            <Chip isAction icon={Plus} label={t('calculator.addProduct')} onPress={addLine} />
            <Chip
              icon={LandPlot}
              label={t('calculator.areaFromPlots')}
              onPress={() => setIsPlotPickerOpen(true)}
            />
          </ChipRow>
        </Column>
      </InvalidSubmitCountContext>
      {calculation ? (
        <>
          <Section title={t('calculator.totals.title')}>
            <SprayTotals plan={calculation.plan} productNames={productNames} />
          </Section>
          <Section title={t('calculator.fills.title')}>
            <FillList plan={calculation.plan} productNames={productNames} />
          </Section>
        </>
      ) : (
        <EmptyState
          illustration="sprayer"
          title={t('calculator.incomplete.title')}
          message={t('calculator.incomplete.message')}
        />
      )}
      <PlotPickerSheet
        isOpen={isPlotPickerOpen}
        isMultiple
        selectedIds={values.plotIds}
        onChange={pickPlots}
        onClose={() => setIsPlotPickerOpen(false)}
      />
      <ProductPickerSheet
        isOpen={productRequest !== null}
        onPick={pickProduct}
        onClose={() => setProductRequest(null)}
      />
    </Screen>
  );
}
