import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Disclosure } from '@/src/components/form/Disclosure';
import { PickerField } from '@/src/components/form/PickerField';
import { SegmentsField } from '@/src/components/form/SelectField';
import { DecimalField, TextField } from '@/src/components/form/TextField';
import type { EditorForm } from '@/src/components/form/useEditorForm';
import { Notice } from '@/src/components/Notice';
import { useFormatter } from '@/src/core/formatter';
import { joinDetails } from '@/src/core/text';
import type { TreatmentExtent } from '@/src/domain/doses';
import type { AreaUnit } from '@/src/domain/records';
import { ContractorField } from '@/src/features/contractors/ContractorField';
import { ThreatPickerSheet } from '@/src/features/threats/ThreatPickerSheet';
import { WeatherFields } from '@/src/features/weather/WeatherFields';
import { useRecord } from '@/src/stores/records';

import { WindNotice } from '../checks/WindNotice';
import { formatReason, formatTotalWater } from '../describeEntry';
import { NotesField } from '../editor/NotesField';
import { useEntrySettings } from '../useEntrySettings';
import { BbchField } from './BbchField';
import { changeThreat, getShownThreatName } from './lineChanges';
import { parsePositiveInput, TREATMENT_KINDS, type TreatmentValues } from './treatmentValues';
import { UseTypeFields } from './UseTypeFields';

function ThreatField({ form }: { form: EditorForm<TreatmentValues> }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const threatName = getShownThreatName(form.values);
  return (
    <>
      <PickerField
        label={t('entries.fields.threat')}
        placeholder={t('entries.placeholders.threat')}
        value={threatName && formatReason(threatName, language)}
        onPress={() => setIsOpen(true)}
      />
      <ThreatPickerSheet
        isOpen={isOpen}
        suggestedNames={[
          ...new Set(form.values.productLines.flatMap(({ reason }) => reason ?? [])),
        ]}
        onPick={({ threatId, name }) =>
          form.setValues((values) => changeThreat(values, threatId, name))
        }
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

interface TreatmentDetailFieldsProps {
  form: EditorForm<TreatmentValues>;
  crops: readonly string[];
  areaUnit: AreaUnit;
  extent: TreatmentExtent;
  entryInstant: string;
  /** Names the contractor when its record has been deleted. */
  storedContractorName: string | null;
}

/** Everything under the products. The statutory fields are rendered for professionals only. */
export function TreatmentDetailFields({
  form,
  crops,
  areaUnit,
  extent,
  entryInstant,
  storedContractorName,
}: TreatmentDetailFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { isProfessional } = useEntrySettings();
  const { kind, useType, bbchStage, temperature, wind, sprayer, contractorId, notes } = form.values;
  const contractor = useRecord('contractors', contractorId);
  const isOutdoors = useType !== 'closedSpace' && useType !== 'seed';
  const hasPermitNo = form.values.productLines.some(({ permitNo }) => permitNo);
  const totalWater = formatTotalWater(extent, language);

  return (
    <>
      <DecimalField
        label={t('entries.fields.water')}
        placeholder={t('entries.placeholders.water')}
        unit="l/ha"
        hint={joinDetails([
          totalWater && `${t('entries.fields.totalWater')}: ${totalWater}`,
          areaUnit === 'a' && t('entries.editor.waterPerAre'),
        ])}
        {...form.bindText('waterLHa')}
      />
      <WeatherFields
        entryInstant={entryInstant}
        temperature={temperature}
        wind={wind}
        isWindShown={isProfessional}
        temperatureError={form.getError('temperature')}
        windError={form.getError('wind')}
        onChange={form.setValues}
      />
      {isProfessional && <WindNotice windMs={parsePositiveInput(wind)} useType={useType} />}
      <SegmentsField
        label={t('entries.fields.kind')}
        options={TREATMENT_KINDS.map((value) => ({ value, label: t(`entries.kinds.${value}`) }))}
        value={kind}
        onChange={(value) => form.setValue('kind', value)}
      />
      {isProfessional && kind === 'fertilising' && hasPermitNo && (
        <Notice tone="warning" message={t('entries.editor.outsideRecord')} />
      )}
      {kind === 'protection' && <ThreatField form={form} />}
      {isProfessional && (
        <BbchField
          crops={crops}
          value={bbchStage}
          onChange={(code) => form.setValue('bbchStage', code)}
        />
      )}
      <Disclosure
        summary={joinDetails([
          isProfessional && t(`entries.useTypes.${useType ?? 'surface'}`),
          sprayer,
          contractor?.name,
        ])}
        isInitiallyOpen={Boolean(notes) || (isProfessional && !isOutdoors)}
        hasError={['treatedQuantity', 'sprayer', 'notes'].some((path) => form.getError(path))}
      >
        {isProfessional && <UseTypeFields form={form} />}
        <TextField
          isOptional
          label={t('entries.fields.sprayer')}
          placeholder={t('entries.placeholders.sprayer')}
          {...form.bindText('sprayer')}
        />
        <ContractorField
          value={contractorId}
          fallbackName={storedContractorName}
          onChange={(id) => form.setValue('contractorId', id)}
        />
        <NotesField {...form.bindText('notes')} />
      </Disclosure>
    </>
  );
}
