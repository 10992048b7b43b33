import type { LocalDate } from '@tracker/core/dates';
import { MonthCalendar } from './MonthCalendar';
import { Sheet } from './Sheet';

interface DatePickerSheetProps {
  open: boolean;
  title?: string;
  value: LocalDate;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  /** The sheet closes itself after a pick. */
  onPick: (date: LocalDate) => void;
  onClose: () => void;
}

export function DatePickerSheet(props: DatePickerSheetProps) {
  const { open, title = 'Pick a date', value, minDate, maxDate, onPick, onClose } = props;
  return (
    <Sheet open={open} title={title} icon="calendar-outline" onClose={onClose}>
      <MonthCalendar
        initialDate={value}
        minDate={minDate}
        maxDate={maxDate}
        marked={new Set([value])}
        markedAs="selected"
        onPick={(date) => {
          onPick(date);
          onClose();
        }}
      />
    </Sheet>
  );
}
