import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { RowCard } from '@/src/components/Card';
import type { IconComponent } from '@/src/components/Icon';
import { ListRow, OptionRow } from '@/src/components/ListRow';
import { Sheet } from '@/src/components/overlays/Sheet';
import { showErrorToast } from '@/src/components/overlays/Toast';

interface ChoiceRowProps<Value> {
  icon: IconComponent;
  title: string;
  values: readonly Value[];
  value: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => Promise<void>;
}

/** A setting with its current value. A tap opens its options in a sheet. */
export function ChoiceRow<Value extends string | number>({
  icon,
  title,
  values,
  value,
  getLabel,
  onChange,
}: ChoiceRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(newValue: Value): void {
    setIsOpen(false);
    onChange(newValue).catch(showErrorToast);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={getLabel(value)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={title}>
          <RowCard>
            {values.map((option) => (
              <OptionRow
                key={option}
                title={getLabel(option)}
                isSelected={option === value}
                onPress={() => selectValue(option)}
              />
            ))}
          </RowCard>
        </View>
      </Sheet>
    </>
  );
}
