import { planAlarms } from '@tracker/core/reminders/schedule';
import * as Notifications from 'expo-notifications';
import { instantOf, localDateOf, localMinuteOf, localTimeOf, systemZone } from '../localDate';
import { pushGateway } from '../notifications/gateway';

const { DateTimeFormat } = Intl;
const phone = Notifications.fake;

/** As in Hermes: Date keeps its zone, a new formatter has the new one, and its hours run 1 to 24. */
function arriveIn(timeZone, now) {
  jest.useFakeTimers({ now: new Date(now) });
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) => new DateTimeFormat(locale, { timeZone, ...options, hourCycle: 'h24' }),
    );
}
afterEach(() => jest.restoreAllMocks());

function schedule(...timings) {
  const reminders = timings.map((timing, id) => ({ id, enabled: true, weekdays: [], ...timing }));
  const alarms = planAlarms(reminders, localMinuteOf(Date.now()));
  return pushGateway.schedule(alarms.map((alarm) => ({ ...alarm, message: { title: 'Water' } })));
}

test('the date, the time and the zone follow the phone with the app open', () => {
  const atHome = new Date(2031, 2, 3, 23, 59);
  expect(localMinuteOf(atHome)).toBe('2031-03-03T23:59');
  expect(instantOf('2031-03-03T23:59')).toBe(atHome.getTime());

  arriveIn('Pacific/Chatham', '2031-03-03T10:20:00Z');
  expect([localDateOf(Date.now()), localTimeOf(Date.now())]).toEqual(['2031-03-04', '00:05']);

  arriveIn('Pacific/Honolulu', '2031-03-03T22:30:00Z');
  expect(localMinuteOf(Date.now())).toBe('2031-03-03T12:30');
  expect(systemZone()).toBe('Pacific/Honolulu');
});

test.each([
  ['America/New_York', '2031-03-09T02:30', '2031-03-09T07:30Z'],
  ['America/New_York', '2031-03-09T08:00', '2031-03-09T12:00Z'],
  ['America/New_York', '2031-11-02T01:30', '2031-11-02T05:30Z'],
  ['Pacific/Kiritimati', '2031-01-01T00:00', '2030-12-31T10:00Z'],
])('in %s, %s is %s', (zone, minute, instant) => {
  arriveIn(zone, instant);
  expect(instantOf(minute)).toBe(Date.parse(instant));
});

test('alarms are set again by the new clock', async () => {
  const timings = [
    { time: '08:00', onceDate: '2031-03-10' },
    { time: '09:00', weekdays: [1] },
  ];
  arriveIn('Europe/Lisbon', '2031-03-05T12:00:00Z');
  await schedule(...timings);
  const weekly = phone.scheduled.get('1-1');

  arriveIn('Asia/Tokyo', '2031-03-06T12:00:00Z');
  await schedule(...timings);
  expect(phone.scheduled.get('0-never').trigger.date).toBe(Date.parse('2031-03-09T23:00Z'));
  expect(phone.scheduled.get('1-1')).not.toBe(weekly);
  expect(phone.scheduled.get('1-1').trigger).toMatchObject({ weekday: 2, hour: 9 });
});

test('an alarm that rang in the hour that clocks repeat does not stop the others', async () => {
  arriveIn('America/New_York', '2031-11-02T06:10:00Z');
  await schedule({ time: '01:30', onceDate: '2031-11-02' }, { time: '09:00', weekdays: [1] });
  expect([...phone.scheduled.keys()]).toEqual(['1-1']);
});
