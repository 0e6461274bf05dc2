import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/src/components/form/FieldRow';
import { DecimalField } from '@/src/components/form/TextField';
import type { TextBinding } from '@/src/components/form/useEditorForm';

interface LabelValueFieldsProps {
  phiDays: TextBinding;
  maxApplications: TextBinding;
}

export function LabelValueFields({ phiDays, maxApplications }: LabelValueFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FieldRow minWidth={152}>
      <DecimalField
        {...phiDays}
        keyboardType="number-pad"
        label={t('products.labelValues.phiDays')}
        unit={t('products.labelValues.daysUnit')}
        placeholder={t('products.labelValues.phiDaysExample')}
      />
      <DecimalField
        {...maxApplications}
        keyboardType="number-pad"
        label={t('products.labelValues.maxApplications')}
        placeholder={t('products.labelValues.maxApplicationsExample')}
      />
    </FieldRow>
  );
}
