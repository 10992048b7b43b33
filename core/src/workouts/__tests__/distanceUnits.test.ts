import { expect, it } from 'vitest';
import { fromMetres, toMetres } from '../distanceUnits';

it('reads miles and kilometres', () => {
  expect([toMetres(1, 'lb'), toMetres(5, 'kg'), fromMetres(5000, 'lb')]).toEqual([
    1609, 5000, 3.107,
  ]);
});

it.each(['kg', 'lb'] as const)('never makes a distance typed as shown longer, with %s', (unit) => {
  const wrong = Array.from({ length: 50_000 }, (_, index) => index + 1).filter((metres) => {
    const typedAgain = toMetres(fromMetres(metres, unit), unit);
    return typedAgain > metres || fromMetres(typedAgain, unit) !== fromMetres(metres, unit);
  });
  expect(wrong).toEqual([]);
});
