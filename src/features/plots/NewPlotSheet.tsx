import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/src/components/form/FormSheet';

import { RequiredPlotFields } from './PlotFields';
import { usePlotForm } from './usePlotForm';

interface NewPlotSheetProps {
  onCreated: (plotId: string) => void;
  onClose: () => void;
}

/** Adds a plot without leaving the editor that needs it. */
export function NewPlotSheet({ onCreated, onClose }: NewPlotSheetProps): ReactNode {
  const { t } = useTranslation();
  const { form, areaUnit } = usePlotForm({ onSaved: onCreated });
  return (
    <FormSheet
      title={t('plots.editor.plot.newTitle')}
      submitLabel={t('plots.editor.plot.save')}
      form={form}
      onClose={onClose}
    >
      <RequiredPlotFields form={form} areaUnit={areaUnit} />
    </FormSheet>
  );
}
