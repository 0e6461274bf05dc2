import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/src/core/theme/tokens';

import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { TextField } from './TextField';

interface SearchFieldProps {
  /** The name for a screen reader, and the default placeholder. */
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

const MAX_QUERY_LENGTH = 100;

export function SearchField({ label, placeholder = label, ...props }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const clearButton = (
    <View style={styles.clearButton}>
      <IconButton
        icon={X}
        color="textSecondary"
        label={t('common.actions.clear')}
        onPress={() => props.onChangeText('')}
      />
    </View>
  );
  return (
    <TextField
      {...props}
      label={label}
      placeholder={placeholder}
      isLabelHidden
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      leading={<Icon icon={Search} size={20} color="textSecondary" />}
      trailing={props.value ? clearButton : null}
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -SPACING.md } });
