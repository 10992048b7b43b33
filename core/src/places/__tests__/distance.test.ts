import { expect, test } from 'vitest';
import { bearingBetween, formatDistance, metresBetween } from '../distance';

const at = (lat, lon) => ({ lat, lon });

test('measures along the globe', () => {
  expect(metresBetween(at(0, 0), at(1, 0))).toBe(111_195);
  expect(metresBetween(at(60, 0), at(60, 0.01))).toBe(556);
  expect(metresBetween(at(0, 179.9995), at(0, -179.9995))).toBe(111);
  expect(metresBetween(at(90, 0), at(90, 120))).toBe(0);
  expect(metresBetween(at(10, 20), at(-10, -160))).toBe(20_015_114);
});

test('bearings turn clockwise from north', () => {
  expect(bearingBetween(at(0, 0), at(1, 0))).toBeCloseTo(0);
  expect(bearingBetween(at(0, 179.9), at(0, -179.9))).toBeCloseTo(Math.PI / 2);
});

test('distances read in metres, then kilometres', () => {
  const inUnit = (unit, distances) => distances.map((metres) => formatDistance(metres, unit));
  expect(inUnit('kg', [0, 999, 1000, 1250])).toEqual(['0 m', '999 m', '1 km', '1.3 km']);
  expect(inUnit('lb', [100, 500, 2000])).toEqual(['328 ft', '0.3 mi', '1.2 mi']);
});
