import { datesUpTo } from '@tracker/core/dates';

const MEALS = [
  ['breakfast', 'Oatmeal', '1 cup (240 g)', 154, 5.4, 27.4, 2.6, 4, 0.5, 2],
  ['breakfast', 'Banana', '1 banana (118 g)', 105, 1.3, 27, 0.4, 3.1, 14.4, 1],
  [
    'lunch',
    'Roasted vegetable and halloumi flatbread with mint yogurt',
    '1 wrap',
    612,
    24,
    58,
    31,
    null,
    9,
    1480,
  ],
  ['dinner', 'Salmon, baked', '1 fillet (170 g)', 350, 37.6, 0, 21, 0, 0, 104],
] as const;

/** Gives an account a week of every kind of record, with long names, and two friends. */
export async function liveIn(account, newAccount, today) {
  const [habit] = await account.seed(
    'habit',
    [
      { name: 'Stretch', icon: 'leaf' },
      { name: 'Walk for twenty minutes after each lunch', icon: 'walk' },
    ],
    `${datesUpTo(today, 7)[0]}T06:00:00Z`,
  );
  const foods = MEALS.map(
    ([meal, name, servingLabel, kcal, protein, carbs, fat, fiber, sugar, sodium]) => ({
      meal,
      name,
      servingLabel,
      servings: 1,
      kcal,
      protein,
      carbs,
      fat,
      fiber,
      sugar,
      sodium,
    }),
  );
  const friend = await newAccount();
  let workout;
  for (const [day, date] of datesUpTo(today, 7).entries()) {
    const at = `${date}T08:00:00Z`;
    await account.seed(
      'foodEntry',
      foods.map((food) => ({ ...food, date, servings: 1 + (day % 3) / 2 })),
      at,
    );
    await account.seed(
      'waterEntry',
      [1500, 250 * (day % 4) + 100].map((amountMl) => ({ date, amountMl })),
      at,
    );
    await account.seed('weightEntry', { date, weightKg: 82 - day / 5 + (day % 2) / 2 }, at);
    await account.seed('habitCheck', { habitId: habit.id, date }, at);
    if (day % 3 > 0) continue;
    const sets = [
      { exerciseId: 'bench-press', weightKg: 60 + day, reps: 5 },
      { exerciseId: 'bench-press', weightKg: 55, reps: 8 },
    ];
    const session = { startedAt: `${date}T07:15:00Z`, endedAt: at, sets };
    [workout] = await account.seed('workout', session, at);
    await friend.seed('workout', session, at);
  }
  await account.seed('ownFood', foods[2]);
  await account.seed('mealTemplate', { name: 'Usual breakfast', items: foods.slice(0, 2) });
  await account.seed('routine', {
    name: 'Push day',
    items: [{ exerciseId: 'bench-press', targetSets: 3 }],
  });
  await account.seed('reminder', {
    type: 'habit',
    habitId: habit.id,
    time: '19:00',
    weekdays: [1, 3],
  });

  const asker = await newAccount();
  for (const other of [friend, asker])
    await other.call('POST', '/friends/requests', { username: account.username });
  await account.call('POST', '/friends/requests', { username: friend.username });
  const { items } = await account.call('GET', '/inbox');
  await account.call('POST', '/inbox/seen', { ids: items.map(({ id }) => id) });
  return { habits: habit.id, workout: workout.id, player: friend.id };
}
