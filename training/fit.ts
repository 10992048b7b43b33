import type { Evidence, Weights } from '@tracker/core/food/reader/evidence';
import { seededRandom } from '../simulation/support/random';

type Facts = Pick<Evidence, 'features' | 'values'>;

/** One of the answers to a question. Its score is the sum of its evidence. */
export interface Answer {
  evidence: Facts[];
  isRight: boolean;
  /** By how much more a right answer should beat this one. */
  harm: number;
}

interface Settings {
  /** Weights start here, and are drawn back towards it. */
  prior: Weights;
  /** How strongly. */
  pull: number;
  /** How often an answer is right by luck. One that is less likely than this teaches little. */
  luck?: number;
  boundsOf?(feature: string): [least: number, most: number];
  /** A feature met in fewer questions than this keeps its prior. */
  fewestUses: number;
}

const SEED = 1;
const PASSES = 24;
const STEP = 0.25;
const SMALLEST_WEIGHT = 0.12;

/** Fits weights under which the right answers are likeliest: a log-linear model, by AdaGrad. */
export class Fit {
  private readonly numbers = new Map<string, number>();
  private readonly uses: number[] = [];
  private readonly questions: ReturnType<Fit['packed']>[] = [];

  add(answers: Answer[]): void {
    const right = answers.filter(({ isRight }) => isRight).length;
    if (right > 0 && right < answers.length) this.questions.push(this.packed(answers));
  }

  /** Answers share most of their evidence, so each piece is stored and scored once. */
  private packed(answers: Answer[]) {
    const pieces = [...new Set(answers.flatMap(({ evidence }) => evidence))];
    const placeOf = new Map(pieces.map((piece, at) => [piece, at]));
    const features = pieces.flatMap((piece) => piece.features).map((name) => this.numberOf(name));
    const distinct = Uint32Array.from(new Set(features));
    for (const feature of distinct) this.uses[feature] = (this.uses[feature] ?? 0) + 1;
    return {
      distinct,
      pieces: pieces.length,
      features: Uint32Array.from(features),
      values: Float32Array.from(pieces.flatMap((piece) => piece.values)),
      pieceOf: Uint32Array.from(pieces.flatMap((piece, at) => piece.features.map(() => at))),
      answers: answers.map(({ evidence, ...rest }) => ({
        ...rest,
        parts: evidence.map((piece) => placeOf.get(piece)!),
      })),
    };
  }

  private numberOf(name: string) {
    if (!this.numbers.has(name)) this.numbers.set(name, this.numbers.size);
    return this.numbers.get(name)!;
  }

  solve({
    prior,
    pull,
    luck = 0,
    fewestUses,
    boundsOf = () => [-Infinity, Infinity],
  }: Settings): Weights {
    const names = [...this.numbers.keys()];
    const start = Float64Array.from(names, (name) => prior.get(name) ?? 0);
    const pulls = Float64Array.from(this.uses, (uses) => pull / uses);
    const bounds = names.map(boundsOf);
    const weights = start.slice();
    const slopes = new Float64Array(names.length);
    const travelled = new Float64Array(names.length).fill(0.05);
    const random = seededRandom(SEED);

    const turns = PASSES * this.questions.length;
    for (let turn = 0; turn < turns; turn++) {
      const step = STEP * (1 - turn / turns);
      const { distinct, pieces, features, values, pieceOf, answers } = random.pick(this.questions)!;
      const ofPiece = new Float64Array(pieces);
      for (let at = 0; at < features.length; at++) {
        ofPiece[pieceOf[at]!]! += weights[features[at]!]! * values[at]!;
      }
      const scores = answers.map(({ parts, harm }) =>
        parts.reduce((s, p) => s + ofPiece[p]!, harm),
      );
      const wanted = softmax(scores.map((score, at) => (answers[at]!.isRight ? score : -Infinity)));
      const given = softmax(scores);
      const chance = answers.reduce((sum, { isRight }, at) => sum + (isRight ? given[at]! : 0), 0);
      const trust = (chance * (1 + luck)) / (chance + luck);
      ofPiece.fill(0);
      answers.forEach(({ parts }, at) => {
        for (const part of parts) ofPiece[part]! += trust * (wanted[at]! - given[at]!);
      });
      for (const at of distinct) slopes[at] = (start[at]! - weights[at]!) * pulls[at]!;
      for (let at = 0; at < features.length; at++) {
        slopes[features[at]!]! += ofPiece[pieceOf[at]!]! * values[at]!;
      }
      for (const at of distinct) {
        if (this.uses[at]! < fewestUses) continue;
        travelled[at]! += slopes[at]! ** 2;
        const moved = weights[at]! + (step * slopes[at]!) / Math.sqrt(travelled[at]!);
        weights[at] = Math.max(bounds[at]![0], Math.min(moved, bounds[at]![1]));
      }
    }
    const rounded = names.map((name, at) => [name, Math.round(weights[at]! * 100) / 100] as const);
    return new Map(
      [...new Map([...prior, ...rounded])].filter(([, by]) => Math.abs(by) >= SMALLEST_WEIGHT),
    );
  }
}

function softmax(scores: number[]) {
  const most = Math.max(...scores);
  const odds = scores.map((score) => Math.exp(score - most));
  const all = odds.reduce((sum, each) => sum + each, 0);
  return odds.map((each) => each / all);
}
