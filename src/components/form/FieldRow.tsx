import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/src/core/theme/tokens';

interface FieldRowProps {
  children: ReactNode;
  /** Relative widths of the children; equal by default. */
  weights?: readonly number[];
  /** A child wraps to the next line below this width, which grows with the system's text size. */
  minWidth?: number;
}

export function FieldRow({ children, weights, minWidth = 104 }: FieldRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child, index) => (
        <View
          key={isValidElement(child) ? child.key : index}
          style={{ flexGrow: weights?.[index] ?? 1, flexBasis: minWidth * fontScale }}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.md },
});
