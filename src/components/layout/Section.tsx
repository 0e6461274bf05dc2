import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/src/core/theme/tokens';

import { Text } from '../Text';

type Gap = keyof typeof SPACING;

export function Column({ children, gap = 'md' }: { children: ReactNode; gap?: Gap }): ReactNode {
  return <View style={{ gap: SPACING[gap] }}>{children}</View>;
}

export function SectionLabel({ title }: { title: string }): ReactNode {
  return (
    <Text variant="section" role="heading" aria-level={2}>
      {title}
    </Text>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <SectionLabel title={title} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { marginTop: SPACING.xs, gap: SPACING.sm } });
