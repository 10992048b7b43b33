import type { LocalDate } from '@tracker/core/dates';
import type { Kind } from '@tracker/core/sync/kinds';

/** The records of one kind from one date to another, both included. */
export interface Span {
  kind: Kind;
  from: LocalDate;
  to: LocalDate;
}

export const FIRST_DATE = '0000-01-01';
export const LAST_DATE = '9999-12-31';

export const covers = (outer: Span, { kind, from, to }: Span) =>
  outer.kind === kind && outer.from <= from && outer.to >= to;
