import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/src/core/theme/theme';
import { RADIUS, SIZES, SPACING } from '@/src/core/theme/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

interface SegmentsProps<Value extends string> {
  /** The group's name for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={2}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant={isSelected ? 'label' : 'secondaryMedium'}
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    padding: 3,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  segment: {
    flexGrow: 1,
    minWidth: '24%',
    minHeight: SIZES.touchTarget - 4,
    paddingHorizontal: SPACING.sm,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: 'transparent',
    justifyContent: 'center',
  },
  selected: { backgroundColor: colors.surface, borderColor: colors.borderStrong },
}));
