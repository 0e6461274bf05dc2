import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/src/components/form/TextField';
import type { EditorForm } from '@/src/components/form/useEditorForm';

import type { ContractorFormValues } from './useContractorForm';

export function ContactFields({ form }: { form: EditorForm<ContractorFormValues> }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t('contractors.editor.name')}
        placeholder={t('contractors.editor.nameExample')}
        autoCapitalize="words"
        {...form.bindText('name')}
      />
      <TextField
        label={t('contractors.editor.phone')}
        placeholder={t('contractors.editor.phoneExample')}
        isOptional
        keyboardType="phone-pad"
        {...form.bindText('phone')}
      />
    </>
  );
}
