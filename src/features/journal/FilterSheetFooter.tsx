import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/Button';
import { SPACING } from '@/src/core/theme/tokens';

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
    <View style={styles.row}>
      <Button
        variant="outline"
        label={t('common.actions.clear')}
        isDisabled={!onClear}
        onPress={() => onClear?.()}
      />
      <View style={styles.mainAction}>
        <Button
          label={t('journal.filters.showResults', { count: resultCount })}
          onPress={onClose}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  mainAction: { flexGrow: 1, flexShrink: 1 },
});
