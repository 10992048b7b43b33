import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';

export interface TimePickerProps {
  /** `HH:mm`. */
  value: string;
  onChange: (time: string) => void;
}

/** The system's own picker: in the form on iOS, and a dialog on Android. */
export function TimePicker({ value, onChange }: TimePickerProps) {
  const picker = {
    mode: 'time',
    // A day on which no zone changes its clocks, so every minute of it exists.
    value: parseISO(`2024-01-10T${value}`),
    onValueChange: (_event: unknown, date: Date) => onChange(format(date, 'HH:mm')),
  } as const;
  if (Platform.OS === 'ios') {
    return <DateTimePicker {...picker} accessibilityLabel="Time" display="compact" />;
  }
  return (
    <Button
      look="wash"
      icon="time-outline"
      label={value}
      aria-label={`Time, ${value}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}
