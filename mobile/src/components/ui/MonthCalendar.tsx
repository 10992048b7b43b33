import type { LocalDate } from '@tracker/core/dates';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import type { DateData } from 'react-native-calendars';
import { washOf } from '@/theme/palettes';
import { MIN_TARGET, radius } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface MonthCalendarProps {
  initialDate: LocalDate;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  marked: ReadonlySet<LocalDate>;
  /** Spoken after a marked date, such as "done". */
  markedAs: string;
  /** Without it the days are only shown. */
  onPick?: (date: LocalDate) => void;
}

/** The library lays out the month; the header and days are ours, for the theme and labels. */
export function MonthCalendar(props: MonthCalendarProps) {
  const { initialDate, marked, markedAs, onPick, ...range } = props;
  return (
    <Calendar
      {...range}
      // The library's own `initialDate` renders the month twice.
      current={initialDate}
      firstDay={1}
      hideExtraDays
      theme={THEME}
      customHeader={MonthHeader}
      dayComponent={({ date, state }: { date?: DateData; state?: string }) =>
        date && (
          <Day
            date={date}
            state={state}
            mark={marked.has(date.dateString) ? markedAs : undefined}
            onPick={onPick}
          />
        )
      }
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
        <IconButton icon="chevron-back" label="Previous month" onPress={() => addMonth(-1)} />
        <Text aria-live="polite" variant="strong">
          {month.toString('MMMM yyyy')}
        </Text>
        <IconButton icon="chevron-forward" label="Next month" onPress={() => addMonth(1)} />
      </Row>
      <Row aria-hidden gap="none">
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} variant="label" tone="muted" center style={{ flex: 1 }}>
            {weekday}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

interface DayProps extends Pick<MonthCalendarProps, 'onPick'> {
  date: DateData;
  state?: string;
  mark?: string;
}

function Day({ date, state, mark, onPick }: DayProps) {
  const styles = useStyles();
  const name = format(parseISO(date.dateString), 'EEEE d MMMM yyyy');
  const label = mark ? `${name}, ${mark}` : name;
  const outOfRange = state === 'disabled';
  const disc = (
    <View style={[styles.disc, state === 'today' && styles.today, !!mark && styles.marked]}>
      <Text
        variant="row"
        tone={mark ? 'onSolid' : outOfRange ? 'faint' : 'text'}
        maxFontSizeMultiplier={1.4}
      >
        {date.day}
      </Text>
    </View>
  );
  return onPick ? (
    <Touchable
      aria-label={label}
      disabled={outOfRange}
      onPress={() => onPick(date.dateString)}
      style={styles.day}
    >
      {disc}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.day}>
      {disc}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  day: { width: '100%', height: MIN_TARGET, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  today: { backgroundColor: washOf(palette) },
  marked: { backgroundColor: palette.solid },
}));
