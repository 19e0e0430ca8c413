import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatFullDate } from '@rowrose/contract';
import { DateTime } from 'luxon';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { PickerButton } from '../components/forms/PickerButton';
import { palette } from '../theme';
import type { DateTimeInputProps } from './device';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
/** Keeps the digits ASCII in every phone locale. */
const FORMAT_OPTIONS = { locale: 'en-US' };
const DEFAULT_TIME = '12:00';

export function NativeDateTimeInput({
  label,
  mode,
  value,
  onChange,
}: DateTimeInputProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const selectDate = (date: Date): void =>
    onChange(DateTime.fromJSDate(date).toFormat(VALUE_FORMATS[mode], FORMAT_OPTIONS));
  const pickerProps = {
    mode,
    value: DateTime.fromISO(value || DEFAULT_TIME).toJSDate(),
    onValueChange: (_event: unknown, date: Date): void => selectDate(date),
  };

  function openPicker(): void {
    if (Platform.OS === 'android')
      return DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true });
    // The iOS wheel reports changes only, so its initial position must become the value.
    if (!value) selectDate(pickerProps.value);
    setIsExpanded(!isExpanded);
  }

  const text = mode === 'date' && value ? formatFullDate(value) : value;
  return (
    <>
      <PickerButton
        label={label}
        text={text || 'Not set'}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        onPress={openPicker}
      />
      {isExpanded && (
        <DateTimePicker
          {...pickerProps}
          display={mode === 'date' ? 'inline' : 'spinner'}
          accentColor={palette.brandStrong}
          themeVariant="light"
        />
      )}
    </>
  );
}
