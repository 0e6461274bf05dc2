import { useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { useColors } from '@/src/core/theme/theme';

import { Text } from '../Text';
import { useControlStyles } from './controlStyles';
import { Field, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onBlur' | 'onFocus'> {
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  /** Shown inside the field, after the text. */
  unit?: string;
  leading?: ReactNode;
  /** A control inside the field, such as a UnitSelect. */
  trailing?: ReactNode;
  /** The name for a screen reader, when `label` alone is ambiguous. */
  accessibleName?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  unit,
  leading,
  trailing,
  accessibleName,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useControlStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field {...{ label, isLabelHidden, isOptional, hint, error }}>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {leading}
        <TextInput
          aria-label={accessibleName ?? label}
          accessibilityHint={unit}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.primary}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {unit ? <Text variant="secondary">{unit}</Text> : null}
        {trailing}
      </View>
    </Field>
  );
}

/** A TextField with the decimal keypad. `isSigned` selects a keypad that has the minus sign. */
export function DecimalField({
  isSigned = false,
  ...props
}: TextFieldProps & { isSigned?: boolean }): ReactNode {
  // The decimal keypad of iOS has no minus sign.
  const signedKeyboardType = Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';
  return (
    <TextField
      keyboardType={isSigned ? signedKeyboardType : 'decimal-pad'}
      autoCorrect={false}
      {...props}
    />
  );
}
