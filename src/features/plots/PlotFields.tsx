import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Disclosure } from '@/src/components/form/Disclosure';
import { DecimalField, TextField } from '@/src/components/form/TextField';
import { Notice } from '@/src/components/Notice';
import { joinDetails } from '@/src/core/text';
import { isStandardParcelId, parseParcelIds } from '@/src/domain/plots';

import { CropField } from './CropField';
import type { PlotForm } from './usePlotForm';

interface RequiredPlotFieldsProps extends PlotForm {
  isQuarter?: boolean;
  areaWarning?: string | null;
}

/** The three fields that every plot needs. */
export function RequiredPlotFields({
  form,
  areaUnit,
  isQuarter = false,
  areaWarning,
}: RequiredPlotFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t('plots.fields.name')}
        placeholder={t(`plots.editor.${isQuarter ? 'quarter' : 'plot'}.nameExample`)}
        {...form.bindText('name')}
      />
      <DecimalField
        label={t('plots.fields.area')}
        unit={areaUnit}
        placeholder={t(`plots.editor.areaExamples.${areaUnit}`)}
        {...form.bindText('area')}
      />
      {areaWarning ? <Notice tone="warning" message={areaWarning} /> : null}
      <CropField
        label={t('plots.fields.crop')}
        value={form.values.crop}
        error={form.getError('crop')}
        onChange={({ name, eppoCode }) => {
          if (name !== form.values.crop) form.setValues({ crop: name, eppoCode: eppoCode ?? '' });
        }}
      />
    </>
  );
}

interface StatutoryPlotFieldsProps {
  form: PlotForm['form'];
  /** `parcelIds` or `eppoCode` unfolds the fields and focuses that one. */
  focusedField?: string;
}

export function StatutoryPlotFields({ form, focusedField }: StatutoryPlotFieldsProps): ReactNode {
  const { t } = useTranslation();
  const parcelIds = parseParcelIds(form.values.parcelIds);
  const unusualParcelIds = parcelIds.filter((parcelId) => !isStandardParcelId(parcelId));
  return (
    <Disclosure
      title={t('plots.editor.statutory')}
      summary={
        parcelIds.length > 0
          ? joinDetails([parcelIds.join(', '), form.values.aidFieldLabel, form.values.eppoCode])
          : t('plots.editor.statutorySummary')
      }
      isInitiallyOpen={focusedField === 'parcelIds' || focusedField === 'eppoCode'}
      hasError={['parcelIds', 'aidFieldLabel', 'eppoCode'].some((path) => form.getError(path))}
    >
      <TextField
        label={t('plots.fields.parcelIds')}
        placeholder={t('plots.editor.parcelExample')}
        hint={t('plots.editor.parcelHint')}
        multiline
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={focusedField === 'parcelIds'}
        {...form.bindText('parcelIds')}
      />
      {unusualParcelIds.length > 0 && (
        <Notice
          tone="warning"
          message={t('plots.editor.parcelWarning', { parcelIds: unusualParcelIds.join(', ') })}
        />
      )}
      <TextField
        label={t('plots.fields.aidFieldLabel')}
        placeholder={t('plots.editor.aidExample')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.bindText('aidFieldLabel')}
      />
      <TextField
        label={t('plots.fields.eppoCode')}
        placeholder={t('plots.editor.eppoExample')}
        hint={t('plots.editor.eppoHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={focusedField === 'eppoCode'}
        {...form.bindText('eppoCode')}
      />
    </Disclosure>
  );
}
