import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Icon, type IconComponent } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useControlStyles } from './controlStyles';
import { Field, type FieldProps } from './Field';

interface PickerBoxProps {
  /** The chosen value as text; empty shows the placeholder. */
  value: string | null | undefined;
  placeholder?: string;
  icon?: IconComponent;
  isInvalid?: boolean;
}

/** The visible part of every picker: the chosen value and an icon in the input box. */
export function PickerBox({
  value,
  placeholder,
  icon = ChevronDown,
  isInvalid,
}: PickerBoxProps): ReactNode {
  const { t } = useTranslation();
  const styles = useControlStyles();
  return (
    <View style={[styles.box, isInvalid && styles.invalid]}>
      <Text color={value ? 'text' : 'placeholder'} style={styles.value}>
        {value || (placeholder ?? t('common.choose'))}
      </Text>
      <Icon icon={icon} size={20} color="textSecondary" />
    </View>
  );
}

interface PickerFieldProps extends FieldProps, Omit<PickerBoxProps, 'isInvalid'> {
  onPress: () => void;
}

/** A field that opens a sheet or a system picker. Its accessible name is "<label>: <value>". */
export function PickerField({
  value,
  placeholder,
  icon,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={value ? `${fieldProps.label}: ${value}` : fieldProps.label}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        <PickerBox {...{ value, placeholder, icon }} isInvalid={Boolean(fieldProps.error)} />
      </Touchable>
    </Field>
  );
}
