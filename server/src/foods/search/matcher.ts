import { NO_MORE, PostingCursor } from './postingCursor';
import type { Reading, Slot } from './readings';
import { roleOf, termOf, type SearchIndex } from './searchIndex';
import { COST, COST_ASKED, COST_UNASKED, ROLE } from './weights';

/** Foods come best first, so the rest of a common word's foods need no look. */
const MOST_MATCHES = 210;
/** Bounds the work of one query, whatever it asks and however large the catalogue. */
const STEPS_PER_QUERY = 40_000;
const STEPS_PER_READING = 16_000;
const STEPS_PER_SCORE = 6;
/** With no more foods than this to look at, an unfinished word may have any ending. */
const FEW_FOODS = 1000;

/** Finds and scores the foods for one query, keeping each food's best score over its readings. */
export class Matcher {
  readonly scores = new Map<number, number>();
  private steps = STEPS_PER_QUERY;

  constructor(private readonly index: SearchIndex) {}

  match(reading: Reading): void {
    const { slots } = reading;
    if (slots.length === 0 || slots.some(({ meanings }) => meanings.length === 0)) return;
    const [rarest, ...others] = this.cursorsFor(slots);
    if (!rarest) return;

    const score = this.scorer(reading);
    const stopAt = Math.max(0, this.steps - STEPS_PER_READING);
    let matches = 0;
    let food = 0;
    while (matches < MOST_MATCHES && this.steps > stopAt) {
      food = rarest.seek(food);
      if (food === NO_MORE) return;
      this.steps -= rarest.lists;
      let next = food;
      for (let at = 0; at < others.length && next === food; at++) {
        next = others[at]!.seek(food);
        this.steps -= others[at]!.lists;
      }
      if (next === food) {
        this.steps -= STEPS_PER_SCORE;
        const scored = score(next++);
        if (scored > -Infinity) matches++;
        if (scored > (this.scores.get(food) ?? -Infinity)) this.scores.set(food, scored);
      }
      food = next;
    }
  }

  /** Rarest first. An unfinished word gets none where scoring alone can check it quickly. */
  private cursorsFor(slots: Slot[]): PostingCursor[] {
    const cursors = slots.map(
      ({ meanings }) =>
        new PostingCursor(
          this.index,
          meanings.map(({ term }) => term),
        ),
    );
    const completions = slots.at(-1)?.completions;
    const finished = cursors.slice(0, -1);
    const skipLast =
      completions && finished.some(({ size }) => completions.isBroad || size <= FEW_FOODS);
    return (skipLast ? finished : cursors).sort((a, b) => a.size - b.size);
  }

  /** Scores a food by how little of its name is left unasked for; -Infinity if it lacks a word. */
  private scorer({ slots, cost }: Reading): (food: number) => number {
    const { words, wordStarts, standings } = this.index;
    const senses = new Map<number, { slots: number; cost: number }>();
    slots.forEach(({ meanings }, slot) => {
      for (const { term, cost } of meanings) {
        const sense = senses.get(term);
        senses.set(term, {
          slots: (sense?.slots ?? 0) | (1 << slot),
          cost: Math.min(cost, sense?.cost ?? cost),
        });
      }
    });
    const completions = slots.at(-1)?.completions;
    const [from, to] = completions?.range ?? [0, 0];
    const anyEnding = { slots: 1 << (slots.length - 1), cost: completions?.cost ?? 0 };
    const everySlot = (1 << slots.length) - 1;

    return (food) => {
      let score = standings[food]! - cost;
      let open = everySlot;
      let latest = 0;
      for (let at = wordStarts[food]!; at < wordStarts[food + 1]!; at++) {
        const term = termOf(words[at]!);
        const role = roleOf(words[at]!);
        const sense = senses.get(term) ?? (term >= from && term < to ? anyEnding : undefined);
        const fits = sense ? sense.slots & open : 0;
        if (!sense || fits === 0) {
          score -= COST_UNASKED[role]!;
          continue;
        }
        const slot = fits & -fits;
        open ^= slot;
        score -= sense.cost + COST_ASKED[role]!;
        if (slot < latest && role < ROLE.brand) score -= COST.wordOrder;
        latest = slot;
      }
      return open === 0 ? score : -Infinity;
    };
  }
}
