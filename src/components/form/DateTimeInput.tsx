import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { getDeviceWallClock, toDeviceDate } from '@/src/core/dates';
import { useFormatter } from '@/src/core/formatter';
import { ColorSchemeContext, useColors } from '@/src/core/theme/theme';

import { Button } from '../Button';
import { Sheet } from '../overlays/Sheet';
import { MAX_DAY, MIN_DAY, type DateTimeInputProps } from './dateTimeInputProps';
import { PickerField } from './PickerField';

// Both locales use a 24-hour clock and start the week on Monday.
const IOS_LOCALES = { pl: 'pl-PL', en: 'en-GB' };
// A day with no change of clocks, so that the time picker offers every hour.
const TIME_PICKER_DAY = '2025-01-15';

/** The system date or time picker: a dialog on Android, a sheet on iOS. */
export function DateTimeInput({
  mode,
  value,
  displayValue,
  onChange,
  ...fieldProps
}: DateTimeInputProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const colors = useColors();
  const colorScheme = use(ColorSchemeContext);
  const [isOpen, setIsOpen] = useState(false);

  const pickerProps = {
    mode,
    value: mode === 'date' ? toDeviceDate(value) : toDeviceDate(TIME_PICKER_DAY, value),
    minimumDate: toDeviceDate(MIN_DAY),
    maximumDate: toDeviceDate(MAX_DAY),
    onValueChange: (_event: unknown, date: Date) => {
      const { day, time } = getDeviceWallClock(date);
      onChange(mode === 'date' ? day : time);
    },
  };

  function openPicker(): void {
    if (Platform.OS === 'android') DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true });
    else setIsOpen(true);
  }

  return (
    <>
      <PickerField {...fieldProps} value={displayValue} onPress={openPicker} />
      <Sheet
        isOpen={isOpen}
        title={fieldProps.label}
        onClose={() => setIsOpen(false)}
        footer={<Button label={t('common.actions.done')} onPress={() => setIsOpen(false)} />}
      >
        <DateTimePicker
          {...pickerProps}
          display={mode === 'date' ? 'inline' : 'spinner'}
          locale={IOS_LOCALES[language]}
          accentColor={colors.primary}
          themeVariant={colorScheme}
          style={styles.picker}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
