import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Day, Time } from '@/src/core/dates';
import { useFormatter } from '@/src/core/formatter';

import { DateTimeInput } from './DateTimeInput';
import type { FieldProps } from './Field';

// Below this window width the friendly date wraps beside a time field.
const FRIENDLY_DATE_MIN_WIDTH = 360;

interface DateFieldProps extends FieldProps {
  value: Day;
  onChange: (day: Day) => unknown;
  /** Shows "13.05.2027" instead of "Dziś, 13 maja", for two dates side by side. */
  isCompact?: boolean;
}

export function DateField({ isCompact, ...props }: DateFieldProps): ReactNode {
  const { formatDay, formatFriendlyDay } = useFormatter();
  const isNarrow = useWindowDimensions().width < FRIENDLY_DATE_MIN_WIDTH;
  const displayValue =
    isCompact || isNarrow ? formatDay(props.value, 'numeric') : formatFriendlyDay(props.value);
  return <DateTimeInput {...props} mode="date" displayValue={displayValue} icon={CalendarDays} />;
}

interface TimeFieldProps extends FieldProps {
  value: Time;
  onChange: (time: Time) => unknown;
}

export function TimeField(props: TimeFieldProps): ReactNode {
  return <DateTimeInput {...props} mode="time" displayValue={props.value} icon={Clock} />;
}
