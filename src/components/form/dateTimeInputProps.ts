import type { IconComponent } from '../Icon';
import type { FieldProps } from './Field';

export const MIN_DAY = '1990-01-01';
export const MAX_DAY = '2099-12-31';

export interface DateTimeInputProps extends FieldProps {
  mode: 'date' | 'time';
  /** A Day or a Time, by `mode`. */
  value: string;
  displayValue: string;
  icon: IconComponent;
  onChange: (value: string) => unknown;
}
