import { useState } from 'react';

import { useEditorForm, type EditorForm } from '@/src/components/form/useEditorForm';
import { useFormatter } from '@/src/core/formatter';
import { createId } from '@/src/core/ids';
import type { AreaUnit, Plot } from '@/src/domain/records';
import { useEntrySettings } from '@/src/features/entries/useEntrySettings';
import { saveRecord } from '@/src/stores/records';

import {
  createPlotSchema,
  getPlotFormValues,
  type PlotFormSource,
  type PlotFormValues,
} from './plotForm';

export interface PlotForm {
  form: EditorForm<PlotFormValues>;
  areaUnit: AreaUnit;
}

interface PlotFormOptions {
  plot?: Plot;
  parent?: Plot;
  onSaved: (plotId: string) => void;
}

export function usePlotForm({ plot, parent, onSaved }: PlotFormOptions): PlotForm {
  const { areaUnit } = useEntrySettings();
  const { language } = useFormatter();
  // Fixed at mount: a unit change synced from another device must not reinterpret the typed area.
  const [source] = useState<PlotFormSource>({ plot, parent, areaUnit, language });
  const [id] = useState(() => plot?.id ?? createId());
  const form = useEditorForm({
    initialValues: getPlotFormValues(source),
    schema: createPlotSchema(source),
    onSave: async (details) => {
      await saveRecord('plots', {
        id,
        parentId: parent?.id ?? null,
        archived: false,
        ...plot,
        ...details,
      });
      onSaved(id);
    },
  });
  return { form, areaUnit: source.areaUnit };
}
