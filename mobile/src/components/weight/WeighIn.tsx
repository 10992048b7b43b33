import { datesUpTo, type LocalDate } from '@tracker/core/dates';
import { weightText } from '@tracker/core/weight/weight';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { DatePickerSheet } from '@/components/ui/DatePickerSheet';
import { FormError, FormField } from '@/components/ui/Form';
import { Row } from '@/components/ui/Stack';
import { useToday } from '@/hooks/useToday';
import { dayLabel } from '@/lib/dayLabel';
import { useRecordsOn } from '@/store/records';
import { useMe } from '@/store/session';
import { PeriodSwitcher } from '@/components/charts/PeriodSwitcher';
import { useWeightForm } from './useWeightForm';
import { WeightChart } from './WeightChart';

/** The entry form above the trend that it feeds. */
export function WeighIn() {
  const today = useToday();
  const [pickedDate, setPickedDate] = useState<LocalDate | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  const [days, setDays] = useState(30);
  const date = pickedDate ?? today;
  const unit = useMe().weightUnit;
  const [replaced] = useRecordsOn('weightEntry', date);
  const { form, field } = useWeightForm(date, '', () => {
    setPickedDate(null);
    Keyboard.dismiss();
  });
  return (
    <>
      <Card>
        <FormField
          {...field}
          hint={replaced && `Replaces that day's ${weightText(replaced.weightKg, unit)}`}
        />
        <FormError control={form.control} />
        <Row>
          <Chip
            icon="calendar-outline"
            label={dayLabel(date, today)}
            aria-label={`Date: ${dayLabel(date, today)}`}
            onPress={() => setIsPicking(true)}
          />
          <Button
            grow
            label="Save"
            aria-label="Save weight"
            busy={form.busy}
            onPress={form.submit}
          />
        </Row>
      </Card>
      <PeriodSwitcher value={days} onChange={setDays} />
      <WeightChart
        title="Trend"
        dates={datesUpTo(today, days)}
        add={{ label: 'Add a weight', onPress: () => form.setFocus('weightKg') }}
      />
      <DatePickerSheet
        open={isPicking}
        value={date}
        maxDate={today}
        onPick={setPickedDate}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
