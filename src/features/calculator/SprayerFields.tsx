import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/src/components/form/FieldRow';
import { UnitSelect } from '@/src/components/form/SelectField';
import { DecimalField } from '@/src/components/form/TextField';
import type { EditorForm } from '@/src/components/form/useEditorForm';
import { Notice } from '@/src/components/Notice';
import { Text } from '@/src/components/Text';
import { Decimal, parseDecimalInput } from '@/src/core/decimal';
import { useFormatter } from '@/src/core/formatter';
import { isTypicalWaterRate, TYPICAL_WATER_L_HA } from '@/src/domain/calculator';
import { usePlots } from '@/src/stores/records';

import { bindLiveText } from './bindLiveText';
import {
  AREA_UNITS,
  convertArea,
  parseWaterRate,
  type CalculatorAreaUnit,
  type CalculatorValues,
} from './calculatorForm';

const ARES_PER_HECTARE = 100;

export function SprayerFields({ form }: { form: EditorForm<CalculatorValues> }): ReactNode {
  const { t } = useTranslation();
  const { formatInput, formatQuantity, formatUnit } = useFormatter();
  const { values } = form;
  const plotNames = usePlots()
    .filter(({ id }) => values.plotIds.includes(id))
    .map(({ name }) => name);
  const waterLHa = parseWaterRate(values.waterLHa);

  /** The area of picked plots is converted; a typed number stays as it was typed. */
  function changeAreaUnit(areaUnit: CalculatorAreaUnit): void {
    const plotArea = values.plotIds.length > 0 ? parseDecimalInput(values.area) : null;
    const areaHa = plotArea?.dividedBy(convertArea(1, values.areaUnit));
    const area = areaHa ? formatInput(convertArea(areaHa, areaUnit)) : values.area;
    form.setValues({ areaUnit, area });
  }

  return (
    <>
      <FieldRow minWidth={96} weights={[4, 1, 0]}>
        <DecimalField
          label={t('calculator.area')}
          placeholder="0"
          trailing={
            <UnitSelect
              label={t('calculator.areaUnit')}
              options={AREA_UNITS.map((unit) => ({ value: unit, label: formatUnit(unit) }))}
              value={values.areaUnit}
              onChange={changeAreaUnit}
            />
          }
          {...bindLiveText(form, 'area')}
          onChangeText={(area) => form.setValues({ area, plotIds: [] })}
        />
        <DecimalField
          label={t('calculator.water')}
          placeholder="0"
          unit={formatUnit('l/ha')}
          {...bindLiveText(form, 'waterLHa')}
        />
        <DecimalField
          label={t('calculator.tank')}
          placeholder="0"
          unit={formatUnit('l')}
          {...bindLiveText(form, 'tankL')}
        />
      </FieldRow>
      {plotNames.length > 0 && (
        <Text variant="secondary">
          {t('calculator.pickedPlots', { names: plotNames.join(', ') })}
        </Text>
      )}
      {waterLHa && values.areaUnit !== 'ha' && (
        <Text variant="secondary">
          {t('calculator.waterPerGardenArea', {
            rate: formatQuantity(waterLHa, 'l/ha'),
            gardenRate: formatQuantity(new Decimal(waterLHa).dividedBy(ARES_PER_HECTARE), 'l'),
          })}
        </Text>
      )}
      {waterLHa && !isTypicalWaterRate(waterLHa) && (
        <Notice
          tone="warning"
          title={t('calculator.unusualWater.title')}
          message={t('calculator.unusualWater.message', TYPICAL_WATER_L_HA)}
        />
      )}
    </>
  );
}
