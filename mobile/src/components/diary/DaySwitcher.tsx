import { shiftDate, type LocalDate } from '@tracker/core/dates';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { DatePickerSheet } from '@/components/ui/DatePickerSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { useToday } from '@/hooks/useToday';
import { dayLabel } from '@/lib/dayLabel';
import { turnDiaryTo } from '@/store/diary';

export function DaySwitcher({ date }: { date: LocalDate }) {
  const [isPicking, setPicking] = useState(false);
  const label = dayLabel(date, useToday());
  const turn = (days: number) => turnDiaryTo(shiftDate(date, days));
  return (
    <Row gap="none">
      <IconButton icon="chevron-back" label="Previous day" repeatable onPress={() => turn(-1)} />
      <Button
        label={label}
        aria-label={`Date: ${label}`}
        icon="calendar-outline"
        look="wash"
        compact
        // A steady width keeps the arrows under the finger from day to day.
        style={{ minWidth: 128 }}
        onPress={() => setPicking(true)}
      />
      <IconButton icon="chevron-forward" label="Next day" repeatable onPress={() => turn(1)} />
      <DatePickerSheet
        open={isPicking}
        value={date}
        onPick={turnDiaryTo}
        onClose={() => setPicking(false)}
      />
    </Row>
  );
}
