import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/src/components/form/EditorScreen';
import { TextField } from '@/src/components/form/TextField';
import { Notice } from '@/src/components/Notice';
import { showToast } from '@/src/components/overlays/Toast';
import { MissingRecordScreen } from '@/src/components/states/MissingRecordScreen';
import { Text } from '@/src/components/Text';
import { parseDecimalInput } from '@/src/core/decimal';
import { useFormatter } from '@/src/core/formatter';
import { convertToHectares } from '@/src/domain/ground';
import { findAreaOverflow } from '@/src/domain/plots';
import type { Plot } from '@/src/domain/records';
import { formatArea } from '@/src/features/entries/describeEntry';
import { useEntrySettings } from '@/src/features/entries/useEntrySettings';
import { usePlots, useRecord } from '@/src/stores/records';

import { RequiredPlotFields, StatutoryPlotFields } from './PlotFields';
import { usePlotForm } from './usePlotForm';

export function NewPlotScreen(): ReactNode {
  const { parentId } = useLocalSearchParams<{ parentId?: string }>();
  const parent = useRecord('plots', parentId);
  const [initialParent] = useState(parent);
  // Quarters nest one level deep.
  if (parentId && (!initialParent || initialParent.parentId)) return <MissingRecordScreen />;
  return <PlotEditor parent={parent ?? initialParent} />;
}

export function EditPlotScreen(): ReactNode {
  const { id, focus } = useLocalSearchParams<{ id: string; focus?: string }>();
  const storedPlot = useRecord('plots', id);
  // A deletion synced from another device must not discard the typed changes.
  const [initialPlot] = useState(storedPlot);
  const plot = storedPlot ?? initialPlot;
  const parent = useRecord('plots', plot?.parentId);
  if (!plot) return <MissingRecordScreen />;
  return <PlotEditor plot={plot} parent={parent} focusedField={focus} />;
}

interface PlotEditorProps {
  plot?: Plot;
  parent?: Plot;
  focusedField?: string;
}

function PlotEditor({ plot, parent, focusedField }: PlotEditorProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { isProfessional } = useEntrySettings();
  const plots = usePlots();
  const kind = parent ? 'quarter' : 'plot';
  const { form, areaUnit } = usePlotForm({
    plot,
    parent,
    onSaved: () => showToast(t(`plots.editor.${kind}.saved`)),
  });
  const area = parseDecimalInput(form.values.area);
  // After a save the stored plots include the new quarter, which would then count twice.
  const overflow =
    area?.gt(0) && !form.isSaving && !form.isSaved
      ? findAreaOverflow({ id: plot?.id, parent, areaHa: convertToHectares(area, areaUnit) }, plots)
      : null;
  const areaWarning =
    overflow &&
    t('plots.editor.quartersExceed', {
      quartersArea: formatArea(overflow.quartersAreaHa, areaUnit, language),
      plotArea: formatArea(overflow.plotAreaHa, areaUnit, language),
    });

  return (
    <EditorScreen
      title={t(`plots.editor.${kind}.${plot ? 'editTitle' : 'newTitle'}`)}
      submitLabel={t(`plots.editor.${kind}.save`)}
      form={form}
    >
      {parent && <Text color="textSecondary">{t('plots.quarterOf', { name: parent.name })}</Text>}
      <RequiredPlotFields
        form={form}
        areaUnit={areaUnit}
        isQuarter={kind === 'quarter'}
        areaWarning={areaWarning}
      />
      {plot && form.values.crop !== plot.crop && <Notice message={t('plots.editor.historyKept')} />}
      <TextField
        isOptional
        label={t('plots.fields.variety')}
        placeholder={t('plots.editor.varietyExample')}
        {...form.bindText('variety')}
      />
      {isProfessional && <StatutoryPlotFields form={form} focusedField={focusedField} />}
      <TextField isOptional multiline label={t('plots.fields.notes')} {...form.bindText('notes')} />
    </EditorScreen>
  );
}
