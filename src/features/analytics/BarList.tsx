import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/Button';
import { ProgressBar } from '@/src/components/ProgressBar';
import { Text } from '@/src/components/Text';
import { SPACING } from '@/src/core/theme/tokens';

export interface BarItem {
  key: string;
  label: string;
  valueText: string;
  /** Sets the bar's length, relative to the largest in the list. */
  magnitude: number;
  detail?: string;
}

const COLLAPSED_ITEM_COUNT = 6;

/** A horizontal bar chart whose every label and value is text, so a screen reader reads it all. */
export function BarList({ items }: { items: readonly BarItem[] }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const maxMagnitude = Math.max(...items.map(({ magnitude }) => magnitude));
  const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT);
  return (
    <>
      <View role="list" style={styles.list}>
        {visibleItems.map(({ key, label, valueText, magnitude, detail }) => (
          <View key={key} role="listitem" accessible style={styles.item}>
            <View style={styles.line}>
              <Text style={styles.label}>{label}</Text>
              <Text variant="bodyStrong" isTabular>
                {valueText}
              </Text>
            </View>
            <ProgressBar fraction={maxMagnitude > 0 ? magnitude / maxMagnitude : 0} />
            {detail ? <Text variant="secondary">{detail}</Text> : null}
          </View>
        ))}
      </View>
      {visibleItems.length < items.length && (
        <Button
          variant="soft"
          label={t('analytics.showAll', { total: items.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.lg },
  item: { gap: 6 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
