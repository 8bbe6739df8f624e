/** The system's time picker: set in the row on iOS, and as a dialog on Android. */

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import type { JSX } from 'react';
import { Platform } from 'react-native';
import { timeParts } from '../../core/dates';
import { usePalette } from '../look';
import { Button } from './Button';

export interface TimeFieldProps {
  label: string;
  /** `HH:mm` */
  time: string;
  onChange: (time: string) => void;
}

export function TimeField({ label, time, onChange }: TimeFieldProps): JSX.Element {
  const palette = usePalette();
  const { hour, minute } = timeParts(time);
  // In UTC every time of day exists exactly once, and a change of zone cannot shift it.
  const picker = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(Date.UTC(2027, 0, 1, hour, minute)),
    onValueChange: (_: unknown, picked: Date) => onChange(picked.toISOString().slice(11, 16)),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        testID="reminder-time"
        aria-label={label}
        themeVariant={palette.scheme}
        accentColor={palette.ink}
      />
    );
  }
  const open = (): void =>
    DateTimePickerAndroid.open({ ...picker, is24Hour: getCalendars()[0].uses24hourClock ?? true });
  return <Button testID="reminder-time" label={time} aria-label={`${label}, ${time}`} onPress={open} />;
}
