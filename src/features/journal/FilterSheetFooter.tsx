import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/Button';
import { FieldRow } from '@/src/components/form/FieldRow';

interface FilterSheetFooterProps {
  resultCount: number;
  /** Absent while the sheet has nothing to clear. */
  onClear?: () => void;
  onClose: () => void;
}

export function FilterSheetFooter({
  resultCount,
  onClear,
  onClose,
}: FilterSheetFooterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FieldRow weights={[1, 4]}>
      <Button
        variant="outline"
        label={t('common.actions.clear')}
        isDisabled={!onClear}
        onPress={() => onClear?.()}
      />
      <Button label={t('journal.filters.showResults', { count: resultCount })} onPress={onClose} />
    </FieldRow>
  );
}
