import { keyFieldsOf } from '@tracker/core/sync/kinds';
import { put, remove } from '../../mobile/src/lib/sync/edits';
import { withoutState } from './diary';
import { POISON } from './server';

const TEXTS = ['Crème brûlée 🍮', `"Bob's" \\ %s ?1`, '納豆', 'Soup'];

/** One thing that a player might save, given what their phone shows. Each version is unique. */
export function chooseEdits(random, records, date, serial) {
  const name = `${random.pick(TEXTS)} ${serial}`;
  const food = (fields = {}) =>
    put('foodEntry', {
      id: random.uuid(),
      date,
      meal: 'lunch',
      name,
      servings: 1,
      kcal: 90,
      ...fields,
    });
  // The first few only, so that two phones often pick the same record.
  const shown = (kind) => {
    const sound = [...(records[kind]?.values() ?? [])].filter(
      (each) => each.name !== POISON && !each.refusal,
    );
    const record = random.pick(sound.slice(0, 3));
    return record && withoutState(record);
  };
  const entry = shown('foodEntry');
  const habit = shown('habit');
  const check = habit && { habitId: habit.id, date };
  const isChecked = check && records.habitCheck?.get(`${check.habitId}:${date}`);
  const rename = entry ? put('foodEntry', { ...entry, name }) : food();
  return random.pick([
    () => [food()],
    () => [food()],
    () => [food(), food(), food(), food()],
    () => [rename],
    () => [rename],
    () => [entry ? remove('foodEntry', keyFieldsOf('foodEntry', entry)) : food()],
    () => [put('waterEntry', { id: random.uuid(), date, amountMl: 1000 + serial })],
    () => [put('weightEntry', { date, weightKg: 60 + serial / 10 })],
    () => [put('habit', { id: habit?.id ?? random.uuid(), name, icon: 'walk' })],
    () => [check ? (isChecked ? remove : put)('habitCheck', check) : food()],
  ])();
}

/** A write that passes on the phone and that the server will never take. */
export const chooseBadEdit = (random, date) =>
  random.pick([
    put('habitCheck', { habitId: random.uuid(), date }),
    put('foodEntry', {
      id: random.uuid(),
      date,
      meal: 'snack',
      name: POISON,
      servings: 1,
      kcal: 1,
    }),
  ]);
