import { shiftDate, type LocalDate } from '@tracker/core/dates';
import type { LocalMinute } from '@tracker/core/reminders/schedule';
import { formatISO } from 'date-fns/formatISO';

// In Hermes, Date keeps the zone that the app started in (facebook/hermes#1751). A new Intl
// formatter asks the system, so all local time is read here.

type Instant = Date | string | number;

/** Asking the system is too slow to do for each row of a list. */
const ZONE_FRESH_MS = 2000;

const WALL_CLOCK: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
};

const askForZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

let known = { zone: askForZone(), at: Date.now() };
let clockSinceTravel: Intl.DateTimeFormat | undefined;

/** The name of the zone that the phone is in now. */
export function systemZone() {
  const zone = askForZone();
  if (zone !== known.zone) clockSinceTravel = new Intl.DateTimeFormat('en-US', WALL_CLOCK);
  known = { zone, at: Date.now() };
  return zone;
}

/** What the phone's clock shows at an instant. */
export function localMinuteOf(instant: Instant): LocalMinute {
  if (Math.abs(Date.now() - known.at) >= ZONE_FRESH_MS) systemZone();
  if (!clockSinceTravel) return formatISO(new Date(instant)).slice(0, 16);
  const [month, day, year, hour, minute] = clockSinceTravel.format(new Date(instant)).split(/\D+/);
  // On Android, Hermes calls the first hour of a day 24, whatever the hour cycle.
  return `${year}-${month}-${day}T${hour === '24' ? '00' : hour}:${minute}`;
}

export const localDateOf = (instant: Instant): LocalDate => localMinuteOf(instant).slice(0, 10);

export const localMinuteNow = () => localMinuteOf(Date.now());
export const localDateNow = () => localDateOf(Date.now());

/** As `HH:mm`. */
export const localTimeOf = (instant: Instant) => localMinuteOf(instant).slice(11);

/** When the phone's clock first shows a minute. One that a clock change skips comes late. */
export function instantOf(minute: LocalMinute) {
  function byOffsetOn(days: number) {
    const midnight = Date.parse(shiftDate(minute.slice(0, 10), days));
    const offset = Date.parse(`${localMinuteOf(midnight)}:00Z`) - midnight;
    return Date.parse(`${minute}:00Z`) - offset;
  }
  const beforeAnyChange = byOffsetOn(-1);
  const guesses = [beforeAnyChange, byOffsetOn(2)];
  return guesses.find((guess) => localMinuteOf(guess) === minute) ?? beforeAnyChange;
}
