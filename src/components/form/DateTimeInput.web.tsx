import { use, useState, type CSSProperties, type ReactNode } from 'react';
import { View } from 'react-native';

import { ColorSchemeContext, useColors } from '@/src/core/theme/theme';
import { FONTS, RADIUS, SPACING } from '@/src/core/theme/tokens';

import { MAX_DAY, MIN_DAY, type DateTimeInputProps } from './dateTimeInputProps';
import { Field } from './Field';
import { PickerBox } from './PickerField';

/** The browser's date or time input. It covers our box, and is visible only for keyboard entry. */
export function DateTimeInput({
  mode,
  value,
  displayValue,
  icon,
  onChange,
  ...fieldProps
}: DateTimeInputProps): ReactNode {
  const colors = useColors();
  const colorScheme = use(ColorSchemeContext);
  const [isVisible, setIsVisible] = useState(false);
  // A year is out of range while it is being typed, so the input keeps its own text until blur.
  const [typedValue, setTypedValue] = useState<string | null>(null);

  const style: CSSProperties = {
    position: 'absolute',
    inset: 0,
    width: '100%',
    height: '100%',
    boxSizing: 'border-box',
    padding: SPACING.md,
    border: `2px solid ${colors.primary}`,
    borderRadius: RADIUS.control,
    outline: 'none',
    font: `16px ${FONTS.regular}`,
    color: colors.text,
    background: colors.surface,
    colorScheme,
    cursor: 'pointer',
    opacity: isVisible ? 1 : 0,
  };

  return (
    <Field {...fieldProps}>
      <View>
        <View aria-hidden>
          <PickerBox value={displayValue} icon={icon} isInvalid={Boolean(fieldProps.error)} />
        </View>
        <input
          type={mode}
          aria-label={fieldProps.label}
          required
          {...(mode === 'date' && { min: MIN_DAY, max: MAX_DAY })}
          value={typedValue ?? value}
          style={style}
          onClick={({ currentTarget }) => currentTarget.showPicker()}
          onKeyUp={() => setIsVisible(true)}
          onChange={({ currentTarget }) => {
            const isValid = currentTarget.validity.valid;
            setTypedValue(isValid ? null : currentTarget.value);
            if (isValid) onChange(currentTarget.value);
          }}
          onBlur={() => {
            setIsVisible(false);
            setTypedValue(null);
          }}
        />
      </View>
    </Field>
  );
}
