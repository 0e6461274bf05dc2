import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/src/core/theme/tokens';

import { Button } from '../Button';
import { Column } from '../layout/Section';
import { Text } from '../Text';
import { CenteredModal } from './CenteredModal';

interface DialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  /** Buttons, the main one first. The dialog adds the cancel button. */
  children: ReactNode;
  cancelLabel?: string;
  onClose: () => void;
}

export function Dialog({
  isOpen,
  title,
  message,
  children,
  cancelLabel,
  onClose,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  if (!isOpen) return null;
  return (
    <CenteredModal label={title} maxWidth={420} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <Column gap="sm">
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {message ? <Text color="textSecondary">{message}</Text> : null}
        </Column>
        <Column gap="sm">
          {children}
          <Button
            variant="outline"
            label={cancelLabel ?? t('common.actions.cancel')}
            onPress={onClose}
          />
        </Column>
      </ScrollView>
    </CenteredModal>
  );
}

const styles = StyleSheet.create({ content: { padding: SPACING.xl, gap: SPACING.xl } });
