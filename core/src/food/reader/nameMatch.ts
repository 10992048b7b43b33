import type { Loggable } from '../entries';
import type { KnownFood } from '../knownFoods';
import { nameRoles, ROLE, type Role, type Roles } from './nameRoles';
import type { Line, Sense } from './senses';

/** A food put forward for the tokens from `first` to `last`. */
export interface Nominee {
  food: Loggable;
  first: number;
  last: number;
  standing: number;
  otherWords: readonly string[];
  relatedWords: readonly string[];
  /** The catalogue put it forward. */
  isListed?: boolean;
  mine?: KnownFood;
}

export interface NameMatch extends Nominee {
  roles: Roles;
  /** How each token is accounted for, by its place. */
  explained: Map<number, { sense: Sense; role: Role }>;
  /** The food's words that were asked for. */
  asked: Set<string>;
}

/** Entries saved by release 0.1.0 do not say. */
export const isPackaged = (food: Loggable) => food.packaged ?? Boolean(food.brand || food.barcode);

const analysed = new WeakMap<Loggable, Roles>();

export function rolesOf(food: Loggable): Roles {
  const { name, brand, source, state } = food;
  const roles =
    analysed.get(food) ?? nameRoles({ name, brand, source, state, generic: !isPackaged(food) });
  analysed.set(food, roles);
  return roles;
}

/** Pairs typed words with the food's, the most direct first. Both ends must find one. */
export function matchName(line: Line, nominee: Nominee): NameMatch | undefined {
  const { first, last, otherWords, relatedWords } = nominee;
  const roles = rolesOf(nominee.food);
  const roleOf = (word: string) =>
    roles.get(word) ??
    (otherWords.includes(word) ? ROLE.otherName : relatedWords.includes(word) ? ROLE.related : NaN);

  const fitting = [];
  for (let at = first; at <= last; at++) {
    for (const sense of line.senses[at]!) {
      const role = Math.max(...sense.meant.map(roleOf)) as Role;
      if (Number.isNaN(role) || sense.places.at(-1)! > last) continue;
      fitting.push({ sense, role, cost: sense.cost + Math.max(0, role - ROLE.implied) });
    }
  }

  const explained: NameMatch['explained'] = new Map();
  const asked = new Set<string>();
  for (const fit of fitting.sort((a, b) => a.cost - b.cost)) {
    const { places, meant } = fit.sense;
    if (places.every((at) => explained.has(at)) || meant.every((word) => asked.has(word))) continue;
    for (const at of places) if (!explained.has(at)) explained.set(at, fit);
    for (const word of meant) asked.add(word);
  }
  return explained.has(first) && explained.has(last)
    ? { ...nominee, roles, explained, asked }
    : undefined;
}
