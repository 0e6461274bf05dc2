import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { createStyles, useColors } from '@/src/core/theme/theme';
import { RADIUS } from '@/src/core/theme/tokens';

import { Button } from '../Button';
import { Sheet } from '../overlays/Sheet';
import type { Option } from '../Segments';
import { Touchable } from '../Touchable';
import { useControlStyles } from './controlStyles';

export interface SelectProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
}

type SystemSelectProps<Value extends string> = SelectProps<Value> & { children: ReactNode };

export function getSelectedLabel<Value extends string>({
  options,
  value,
}: SelectProps<Value>): string {
  return options.find((option) => option.value === value)?.label ?? '';
}

function renderItems<Value extends string>(options: readonly Option<Value>[]): ReactNode {
  return options.map(({ value, label }) => <Picker.Item key={value} value={value} label={label} />);
}

/** On iOS the picker is a wheel, which needs a sheet of its own. */
function WheelSelect<Value extends string>(props: SystemSelectProps<Value>): ReactNode {
  const { label, options, value, onChange, children } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${label}: ${getSelectedLabel(props)}`}
        onPress={() => setIsOpen(true)}
      >
        {children}
      </Touchable>
      <Sheet
        isOpen={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}
        footer={<Button label={t('common.actions.done')} onPress={() => setIsOpen(false)} />}
      >
        <Picker
          accessibilityLabel={label}
          selectedValue={value}
          onValueChange={(newValue) => onChange(newValue)}
          itemStyle={{ color: colors.text }}
        >
          {renderItems(options)}
        </Picker>
      </Sheet>
    </>
  );
}

/** On Android and in browsers an invisible picker covers the children and opens its own list. */
function DropdownSelect<Value extends string>({
  label,
  options,
  value,
  onChange,
  children,
}: SystemSelectProps<Value>): ReactNode {
  const controlStyles = useControlStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={isFocused && [styles.focusRing, controlStyles.focused]}>
      <View aria-hidden>{children}</View>
      <Picker
        // The Android picker does not read aria-label.
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={(newValue) => onChange(newValue)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[controlStyles.overlay, styles.picker]}
      >
        {renderItems(options)}
      </Picker>
    </View>
  );
}

/** Opens the platform's own picker when its children are tapped. */
export const SystemSelect = Platform.OS === 'ios' ? WheelSelect : DropdownSelect;

const useStyles = createStyles(() => ({
  focusRing: { borderRadius: RADIUS.control },
  // Android's screen reader skips a view whose opacity is exactly 0.
  picker: { opacity: Platform.OS === 'android' ? 0.01 : 0 },
}));
