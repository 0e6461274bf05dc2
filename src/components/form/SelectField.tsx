import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@/src/core/theme/tokens';

import { Icon } from '../Icon';
import { Segments } from '../Segments';
import { Text } from '../Text';
import { Field, type FieldProps } from './Field';
import { PickerBox } from './PickerField';
import { getSelectedLabel, SystemSelect, type SelectProps } from './SystemSelect';

export function SelectField<Value extends string>(
  props: FieldProps & SelectProps<Value>,
): ReactNode {
  return (
    <Field {...props}>
      <SystemSelect {...props}>
        <PickerBox value={getSelectedLabel(props)} isInvalid={Boolean(props.error)} />
      </SystemSelect>
    </Field>
  );
}

export function SegmentsField<Value extends string>(
  props: FieldProps & SelectProps<Value>,
): ReactNode {
  return (
    <Field {...props}>
      <Segments {...props} />
    </Field>
  );
}

/** A unit picker for the `trailing` slot of a DecimalField. */
export function UnitSelect<Value extends string>(props: SelectProps<Value>): ReactNode {
  return (
    <SystemSelect {...props}>
      <View style={styles.unit}>
        <Text variant="secondary">{getSelectedLabel(props)}</Text>
        <Icon icon={ChevronDown} size={16} color="textSecondary" />
      </View>
    </SystemSelect>
  );
}

const styles = StyleSheet.create({
  unit: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
});
