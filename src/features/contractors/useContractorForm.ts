import { useState } from 'react';
import * as v from 'valibot';

import { useEditorForm, type EditorForm } from '@/src/components/form/useEditorForm';
import { i18n } from '@/src/core/i18n/i18n';
import { createId } from '@/src/core/ids';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  MAX_NOTES_LENGTH,
  MAX_TEXT_LENGTH,
} from '@/src/core/validation';
import type { Contractor } from '@/src/domain/records';
import { saveRecord } from '@/src/stores/records';

export interface ContractorFormValues {
  name: string;
  phone: string;
  notes: string;
}

/** 3 to 15 digits (the E.164 limit), with an optional plus and the usual separators. */
const PHONE_PATTERN = /^\(?\+?(?:[\s().-]*\d){3,15}$/;

const contractorSchema = v.object({
  name: createRequiredTextSchema(MAX_TEXT_LENGTH),
  phone: v.pipe(
    createOptionalTextSchema(MAX_TEXT_LENGTH),
    v.check(
      (phone) => phone === null || PHONE_PATTERN.test(phone),
      () => i18n.t('contractors.editor.phoneInvalid'),
    ),
  ),
  notes: createOptionalTextSchema(MAX_NOTES_LENGTH),
});

/** Edits `contractor`, or creates one when it is undefined. */
export function useContractorForm(
  contractor: Contractor | undefined,
  onSaved: (contractorId: string) => void,
): EditorForm<ContractorFormValues> {
  const [id] = useState(() => contractor?.id ?? createId());
  return useEditorForm({
    initialValues: {
      name: contractor?.name ?? '',
      phone: contractor?.phone ?? '',
      notes: contractor?.notes ?? '',
    },
    schema: contractorSchema,
    onSave: async (details) => {
      await saveRecord('contractors', { id, ...details });
      onSaved(id);
    },
  });
}
