import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { createStyles, useIsWideLayout } from '@/src/core/theme/theme';
import { SPACING } from '@/src/core/theme/tokens';

import { IconButton } from '../Button';
import { ScrollIntoViewContext } from '../layout/ScreenScrollView';
import { Text } from '../Text';
import { BottomSheetModal } from './BottomSheetModal';
import { CenteredModal } from './CenteredModal';

interface SheetProps {
  /** The children are mounted only while this is true. */
  isOpen: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Fixed under the title, typically a SearchField. */
  toolbar?: ReactNode;
  footer?: ReactNode;
  /** Takes the full height instead of the content's, so that search results do not resize it. */
  isTall?: boolean;
  /** False when the children are their own list; they then fill a tall sheet with no padding. */
  isScrollable?: boolean;
}

/** A bottom sheet on a phone, and a dialog in the wide layout. */
export function Sheet({
  isOpen,
  title,
  onClose,
  children,
  toolbar,
  footer,
  isScrollable = true,
  isTall = !isScrollable,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  if (!isOpen) return null;

  const content = (
    <ScrollIntoViewContext value={null}>
      <View style={[styles.header, isWideLayout && styles.wideHeader]}>
        <Text variant="heading" role="heading" aria-level={2} style={styles.fill}>
          {title}
        </Text>
        <IconButton icon={X} label={t('common.actions.close')} onPress={onClose} />
      </View>
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      {isScrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </ScrollIntoViewContext>
  );

  return isWideLayout ? (
    <CenteredModal label={title} maxWidth={560} isTall={isTall} onClose={onClose}>
      {content}
    </CenteredModal>
  ) : (
    <BottomSheetModal label={title} isTall={isTall} onClose={onClose}>
      {content}
    </BottomSheetModal>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  header: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingBottom: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  wideHeader: { paddingTop: SPACING.sm },
  toolbar: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md, gap: SPACING.sm },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg, gap: SPACING.md },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    gap: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
