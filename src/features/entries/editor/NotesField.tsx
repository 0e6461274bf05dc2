import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/src/components/form/TextField';
import type { TextBinding } from '@/src/components/form/useEditorForm';

export function NotesField(binding: TextBinding): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      multiline
      isOptional
      label={t('entries.fields.notes')}
      placeholder={t('entries.placeholders.notes')}
      {...binding}
    />
  );
}
