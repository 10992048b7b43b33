import type { LocalDate } from '@tracker/core/dates';
import Calendar from 'react-native-calendars/src/calendar';
import type { DateData } from 'react-native-calendars';
import { washOf } from '@/theme/palettes';
import { MIN_TARGET } from '@/theme/tokens';
import { typeScale } from '@/theme/typography';
import { themedStyles } from '@/theme/usePalette';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const DISC = 34;
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface MonthCalendarProps {
  initialDate: LocalDate;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  marked: Pick<ReadonlySet<LocalDate>, 'has'>;
  /** Spoken after a marked date, such as "done". */
  markedAs: string;
  /** Without it the days are only shown. */
  onPick?: (date: LocalDate) => unknown;
  /** Days that fail this are only shown too. */
  canPick?: (date: LocalDate) => boolean;
}

interface LibraryDay {
  date?: DateData;
  state?: string;
  accessibilityLabel?: string;
}

/** The library lays out the month; the header and days are ours, for the theme and labels. */
export function MonthCalendar(props: MonthCalendarProps) {
  const { initialDate, minDate, maxDate, marked, markedAs, onPick, canPick = () => true } = props;
  return (
    <Calendar
      // The library's own `initialDate` renders the month twice, and its range is slow to test.
      current={initialDate}
      firstDay={1}
      hideExtraDays
      theme={THEME}
      customHeader={MonthHeader}
      dayComponent={({ date, state, accessibilityLabel = '' }: LibraryDay) => {
        if (!date) return null;
        const day = date.dateString;
        return (
          <Day
            number={date.day}
            name={accessibilityLabel.trim()}
            isToday={state === 'today'}
            outOfRange={day < (minDate ?? day) || day > (maxDate ?? day)}
            mark={marked.has(day) ? markedAs : undefined}
            onPress={onPick && canPick(day) ? () => onPick(day) : undefined}
          />
        );
      }}
    />
  );
}

interface MonthHeaderProps {
  month: { toString: (pattern: string) => string };
  addMonth: (months: number) => void;
}

function MonthHeader({ month, addMonth }: MonthHeaderProps) {
  return (
    <Column gap="xs">
      <Row spread>
        <IconButton
          repeatable
          icon="chevron-back"
          label="Previous month"
          onPress={() => addMonth(-1)}
        />
        <Text aria-live="polite" variant="strong" center style={{ flex: 1 }}>
          {month.toString('MMMM yyyy')}
        </Text>
        <IconButton
          repeatable
          icon="chevron-forward"
          label="Next month"
          onPress={() => addMonth(1)}
        />
      </Row>
      <Row aria-hidden gap="none">
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="label"
            tone="muted"
            center
            maxFontSizeMultiplier={1.2}
            style={{ flex: 1 }}
          >
            {weekday}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

interface DayProps {
  number: number;
  name: string;
  isToday: boolean;
  outOfRange: boolean;
  mark?: string;
  onPress?: () => unknown;
}

function Day({ number, name, isToday, outOfRange, mark, onPress }: DayProps) {
  const styles = useStyles();
  const label = mark ? `${name}, ${mark}` : name;
  const disc = (
    <Text
      {...(!onPress && { role: 'img', 'aria-label': label })}
      center
      variant="row"
      tone={mark ? 'onSolid' : outOfRange ? 'faint' : 'text'}
      maxFontSizeMultiplier={1.4}
      style={[styles.disc, isToday && styles.today, !!mark && styles.marked]}
    >
      {number}
    </Text>
  );
  if (!onPress) return disc;
  return (
    <Touchable aria-label={label} disabled={outOfRange} onPress={onPress} style={styles.target}>
      {disc}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { width: '100%', minWidth: MIN_TARGET, alignItems: 'center' },
  disc: {
    width: DISC,
    paddingVertical: (DISC - typeScale.row.lineHeight) / 2,
    marginVertical: (MIN_TARGET - DISC) / 2,
    borderRadius: DISC / 2,
  },
  today: { backgroundColor: washOf(palette) },
  marked: { backgroundColor: palette.solid },
}));
