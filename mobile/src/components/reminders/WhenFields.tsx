import type { Reminder } from '@tracker/core/reminders/reminders';
import { WEEKDAYS } from '@tracker/core/reminders/schedule';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { DatePickerSheet } from '@/components/ui/DatePickerSheet';
import { FormChoice } from '@/components/ui/Form';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { FieldError } from '@/components/ui/TextField';
import { useToday } from '@/hooks/useToday';
import { MIN_TARGET, space } from '@/theme/tokens';
import type { reminderForm } from './reminderForm';
import { TimePicker } from './TimePicker';

const REPEATS = [
  { value: 'weekly', label: 'On set days' },
  { value: 'once', label: 'Once' },
];

// Where seven do not fit, the weekend wraps as one.
const PARTS_OF_WEEK = [WEEKDAYS.slice(0, 5), WEEKDAYS.slice(5)];

interface Bound {
  control: Control<z.input<typeof reminderForm>, unknown, Reminder>;
}

export function WhenFields({ control }: Bound) {
  const repeats = useWatch({ control, name: 'repeats' });
  const time = useController({ control, name: 'time', rules: { deps: 'onceDate' } });
  return (
    <>
      <Column gap="sm" align="flex-start">
        <Text aria-hidden variant="field">
          Time
        </Text>
        <TimePicker value={time.field.value} onChange={time.field.onChange} />
        <FieldError message={time.fieldState.error?.message} />
      </Column>
      <FormChoice
        control={control}
        name="repeats"
        label="Repeat"
        look="segment"
        options={REPEATS}
      />
      {repeats === 'once' ? <DateField control={control} /> : <WeekdaysField control={control} />}
    </>
  );
}

function WeekdaysField({ control }: Bound) {
  const { field, fieldState } = useController({ control, name: 'weekdays' });
  const days = field.value;
  return (
    <Column gap="sm">
      <Row role="group" aria-label="Days" gap="xs" wrap>
        {PARTS_OF_WEEK.map((part) => (
          <Row
            key={part.length}
            gap="xs"
            style={{ flexGrow: part.length, minWidth: part.length * (MIN_TARGET + space.xs) }}
          >
            {part.map(({ day, name }) => (
              <Chip
                key={day}
                look="segment"
                label={name.slice(0, 3)}
                aria-label={name}
                selected={days.includes(day)}
                onPress={() =>
                  field.onChange(
                    days.includes(day) ? days.filter((each) => each !== day) : [...days, day],
                  )
                }
              />
            ))}
          </Row>
        ))}
      </Row>
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

function DateField({ control }: Bound) {
  const { field, fieldState } = useController({ control, name: 'onceDate' });
  const [picking, setPicking] = useState(false);
  const today = useToday();
  const date = format(parseISO(field.value), 'EEEE d MMMM yyyy');
  return (
    <Column gap="sm">
      <Button
        look="wash"
        icon="calendar-outline"
        label={date}
        aria-label={`Date, ${date}`}
        onPress={() => setPicking(true)}
      />
      <FieldError message={fieldState.error?.message} />
      <DatePickerSheet
        open={picking}
        value={field.value < today ? today : field.value}
        minDate={today}
        onPick={field.onChange}
        onClose={() => setPicking(false)}
      />
    </Column>
  );
}
