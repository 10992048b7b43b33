import { randomUUID } from 'node:crypto';
import { foodEntry } from './writes';

/** One record of each kind that a player can write, in an order that applies. */
export function oneOfEveryKind(name, date = '2027-01-06') {
  const [habitId, exerciseId, routineId] = [randomUUID(), randomUUID(), randomUUID()];
  return {
    ownFood: { id: randomUUID(), name, kcal: 210, barcode: '4006381333931' },
    namedPortion: { id: randomUUID(), foodId: 'starter:rice', name, amount: 320, unit: 'g' },
    foodEntry: foodEntry({ name, date }),
    codeToLookUp: { id: randomUUID(), date, meal: 'lunch', barcode: '96385074' },
    mealTemplate: { id: randomUUID(), name, items: [{ name, kcal: 90, servings: 2 }] },
    waterEntry: { id: randomUUID(), date, amountMl: 2345 },
    weightEntry: { date, weightKg: 73.519 },
    habit: { id: habitId, name, icon: 'walk' },
    habitCheck: { habitId, date },
    exercise: { id: exerciseId, name, kind: 'strength' },
    routine: { id: routineId, name, items: [{ exerciseId, targetSets: 3 }] },
    workout: {
      id: randomUUID(),
      startedAt: `${date}T08:00:00Z`,
      endedAt: `${date}T09:00:00Z`,
      routineId,
      sets: [60, 65].map((weightKg) => ({ exerciseId, weightKg, reps: 5 })),
    },
    reminder: { id: randomUUID(), type: 'habit', habitId, time: '08:00', weekdays: [1, 3] },
  };
}
