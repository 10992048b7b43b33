import type { Weights } from './evidence';
import fitted from './weights.json';

export interface Model {
  /** For the one score that ranks foods, amounts and cuts. */
  score: Weights;
  /** For the log-odds that the best reading is wrong, above `askAbove` of which the app asks. */
  risk: Weights;
  askAbove: number;
}

/** As fitted by `npm run train`. */
export const MODEL: Model = {
  score: new Map(Object.entries(fitted.score)),
  risk: new Map(Object.entries(fitted.risk)),
  askAbove: fitted.askAbove,
};
