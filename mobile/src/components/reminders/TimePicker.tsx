import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { instantOf, localTimeOf } from '@/lib/localDate';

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
    value: new Date(instantOf(`2024-01-10T${value}`)),
    onValueChange: (_event: unknown, date: Date) => onChange(localTimeOf(date)),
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
