import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/button';
import { HOUR } from '@/constants/time';
import { usePalette } from '@/hooks/use-palette';
import { formatTime } from '@/lib/format';

export interface TimeFieldProps {
  value: number | null;
  onPick: (hour: number, minute: number) => void;
}

/** Reports only the hour and minute: the picker keeps whatever date it was given. */
export function TimeField({ value, onPick }: TimeFieldProps): ReactElement {
  const palette = usePalette();
  const [suggested] = useState(() => Date.now() + HOUR);
  const picker = {
    mode: 'time' as const,
    value: new Date(value ?? suggested),
    onValueChange: (_event: unknown, date: Date): void => onPick(date.getHours(), date.getMinutes()),
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        accessibilityLabel="End time"
        display="spinner"
        themeVariant={palette.dark ? 'dark' : 'light'}
      />
    );
  }
  // On Android the component would reopen at each render.
  return (
    <Button
      icon="time-outline"
      label={value === null ? 'Pick end time' : formatTime(value)}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}
