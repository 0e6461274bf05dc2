import { createContext, use, useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/src/core/theme/tokens';

import { ScrollIntoViewContext } from '../layout/ScreenScrollView';
import { Text } from '../Text';
import { useVoiceOverAnnouncement } from '../useVoiceOverAnnouncement';

/** The number of submits that failed validation. Each one scrolls the first error into view. */
export const InvalidSubmitCountContext = createContext(0);

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

/** A label above its control, and the error or the hint below it. */
export function Field({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const viewRef = useRef<View>(null);
  const invalidSubmitCount = use(InvalidSubmitCountContext);
  const scrollIntoView = use(ScrollIntoViewContext);
  useVoiceOverAnnouncement(error && `${label}: ${error}`);

  const revealError = useEffectEvent(() => {
    if (error && viewRef.current) scrollIntoView?.(viewRef.current);
  });
  useEffect(() => {
    if (invalidSubmitCount > 0) revealError();
  }, [invalidSubmitCount]);

  return (
    <View ref={viewRef} style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label">
          {label}
          {isOptional && <Text variant="secondary"> · {t('common.optional')}</Text>}
        </Text>
      )}
      {children}
      {error ? (
        <Text variant="secondaryMedium" color="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.xs } });
