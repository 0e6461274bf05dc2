import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/src/core/theme/tokens';

import { Text } from '../Text';
import { Illustration, type IllustrationName } from './Illustration';

interface EmptyStateProps {
  illustration?: IllustrationName;
  title: string;
  message?: string;
  /** The Button that leads out of this state. */
  children?: ReactNode;
}

/** A drawing, a sentence and a button: first use, no results, or a failure. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      {illustration && <Illustration name={illustration} />}
      <View style={styles.texts}>
        <Text variant="heading" align="center" role="heading" aria-level={2}>
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
  },
  texts: { maxWidth: 360, gap: SPACING.sm },
  actions: { width: '100%', maxWidth: 300, gap: SPACING.sm },
});
