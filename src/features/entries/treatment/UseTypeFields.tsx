import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField, UnitSelect } from '@/src/components/form/SelectField';
import { DecimalField } from '@/src/components/form/TextField';
import type { EditorForm } from '@/src/components/form/useEditorForm';
import { useFormatter } from '@/src/core/formatter';

import { USE_TYPES, type TreatmentValues } from './treatmentValues';

const QUANTITY_UNITS = { closedSpace: ['m2', 'm3'], seed: ['kg', 't'] } as const;

/** The type of use and, for a closed space or seed, the treated quantity. */
export function UseTypeFields({ form }: { form: EditorForm<TreatmentValues> }): ReactNode {
  const { t } = useTranslation();
  const { formatUnit } = useFormatter();
  const useType = form.values.useType ?? 'surface';

  function changeUseType(newUseType: (typeof USE_TYPES)[number]): void {
    if (newUseType === useType) return;
    form.setValues({
      useType: newUseType,
      treatedQuantity: '',
      treatedQuantityUnit: newUseType === 'surface' ? null : QUANTITY_UNITS[newUseType][0],
    });
  }

  function renderQuantityField(quantityUseType: keyof typeof QUANTITY_UNITS): ReactNode {
    const units = QUANTITY_UNITS[quantityUseType];
    const unit = form.values.treatedQuantityUnit ?? units[0];
    return (
      <DecimalField
        label={t(
          quantityUseType === 'seed' ? 'entries.fields.treatedSeed' : 'entries.fields.treatedSpace',
        )}
        placeholder={t('entries.placeholders.treatedQuantity')}
        trailing={
          <UnitSelect
            label={t('entries.fields.unit')}
            options={units.map((value) => ({ value, label: formatUnit(value) }))}
            value={unit}
            onChange={(value) => form.setValue('treatedQuantityUnit', value)}
          />
        }
        {...form.bindText('treatedQuantity')}
        onChangeText={(treatedQuantity) =>
          form.setValues({ treatedQuantity, treatedQuantityUnit: unit })
        }
      />
    );
  }

  return (
    <>
      <SelectField
        label={t('entries.fields.useType')}
        options={USE_TYPES.map((value) => ({ value, label: t(`entries.useTypes.${value}`) }))}
        value={useType}
        onChange={changeUseType}
      />
      {useType !== 'surface' && renderQuantityField(useType)}
    </>
  );
}
