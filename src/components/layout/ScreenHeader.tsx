import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/src/core/theme/tokens';

import { IconButton } from '../Button';
import { Text } from '../Text';
import { goBack } from './navigation';

export interface ScreenHeaderProps {
  title?: string;
  /** `tab` has a large title, `back` a chevron and `close` a cross. */
  header?: 'tab' | 'back' | 'close' | 'none';
  /** IconButtons at the right. */
  actions?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  header = 'back',
  actions,
  onBack = goBack,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  if (header === 'none') return null;
  const isTab = header === 'tab';
  return (
    <View style={[styles.header, isTab && styles.tabHeader]}>
      {header === 'back' && (
        <IconButton icon={ChevronLeft} label={t('common.actions.back')} onPress={onBack} />
      )}
      {header === 'close' && (
        <IconButton icon={X} label={t('common.actions.close')} onPress={onBack} />
      )}
      <View style={styles.title}>
        {title ? (
          <Text
            variant={isTab ? 'title' : 'heading'}
            role="heading"
            aria-level={1}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  tabHeader: { paddingLeft: SPACING.lg, paddingTop: SPACING.sm },
  title: { flex: 1, paddingRight: SPACING.sm },
});
