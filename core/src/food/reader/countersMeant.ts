import {
  counterOf,
  holderFit,
  isCountable,
  isMeasuredOut,
  pickerOfOnes,
  type Counter,
  type Request,
} from './counter';
import { kcalIn } from './helpingOption';
import { isPackaged } from './nameMatch';
import { isCutInHelpings, portionFacts } from './portionFacts';

/** A label's serving of a dish within these grams is often half of a plateful. */
const MODEST_SERVING = { least: 50, most: 160 };
/** With more than this, and several helpings in it, a roast or a pack is for sharing. */
const MOST_KCAL_FOR_ONE = 650;

function choicesFor(request: Request) {
  const { food } = request;
  const pick = pickerOfOnes(request);
  const usual = portionFacts(food)
    .filter(({ isUsual }) => isUsual)
    .map((portion) => {
      const { kind, count } = portion;
      const as = isMeasuredOut(portion) || count === 1 ? kind : count > 1 ? 'several' : 'fraction';
      return counterOf(request, portion, as);
    });
  const helpingsIn = ({ portion, each }: Counter) =>
    usual[0] ? ((portion.measure.amount ?? 0) * each) / (food.servingAmount ?? 1) : 1;
  return {
    request,
    pick,
    usual,
    helpingsIn,
    wholes: pick(({ as }) => as === 'whole' || as === 'item', true),
    ofKinds: (...kinds: string[]) =>
      kinds.flatMap((kind) => pick(({ as }) => as === kind, kind === 'container')),
    isForOne: (one: Counter) =>
      helpingsIn(one) <= 3 ||
      kcalIn(food, { quantity: one.each, measure: one.portion.measure }) <= MOST_KCAL_FOR_ONE,
  };
}
type Choices = ReturnType<typeof choicesFor>;

/** Where the usual amount has no shape of its own, and may be less than people help themselves to. */
function fullerHelpings({ request, helpingsIn }: Choices): Counter[] {
  const portions = portionFacts(request.food);
  const [first] = portions;
  const cup = portions.find(({ unit }) => unit?.name === 'cup');
  const isShapeless = first && (first.kind === 'serving' || isMeasuredOut(first));
  if (!isShapeless || (first === cup && cup.count >= 1)) return [];
  const { amount } = first.measure;
  const isModest = first.isUsual && amount! > MODEST_SERVING.least && amount! < MODEST_SERVING.most;
  const fuller = [
    ...(cup ? [counterOf(request, cup, 'cup', 1 / cup.count)] : []),
    ...(isModest ? [counterOf(request, first, 'double', 2)] : []),
  ];
  // What is taken by the spoonful is not taken by the cup.
  return fuller.filter((one) => helpingsIn(one) < 3.1);
}

function forAHolder({ request, pick, usual, ofKinds, isForOne }: Choices) {
  const { want, holder } = request;
  const same = pick((one) => holderFit(request, one) === 'same', true);
  if (same[0] && holder?.word !== 'piece' && want !== 'serving') return same;
  const alike = pick((one) => holderFit(request, one), true);
  // A piece of pizza is a slice.
  if (alike[0] && want === 'piece' && isCutInHelpings(request.food)) return [...same, ...alike];
  const things = want === 'piece' || want === 'shape' ? ofKinds('whole', 'piece', 'item') : [];
  return [...same, ...alike, ...things.filter(isForOne), ...usual];
}

function forACount({ request: { typed, size }, pick, usual, wholes, ofKinds }: Choices) {
  const named = pick(({ portion }) => portion.words.some((word) => typed.includes(word)));
  const ofUsual = pick(({ portion }) => portion.words.at(-1) === usual[0]?.portion.words.at(-1));
  const { isOrdinary, measure } = wholes[0]?.portion ?? {};
  return measure && !measure.estimated && (isOrdinary || size)
    ? [...wholes, ...named, ...ofUsual.filter(isCountable)]
    : [...wholes, ...named, ...ofUsual, ...ofKinds('piece', 'slice', 'container'), ...usual];
}

function forAHelping(choices: Choices) {
  const { request, usual, wholes, ofKinds, helpingsIn, isForOne } = choices;
  const { food, want, size } = request;
  // The everyday list states its own default.
  if (food.source === 'starter' && (want === 'bare' || want === 'plural')) {
    return want === 'bare' && usual[0]?.as === 'several' ? [...usual, ...wholes] : usual;
  }
  // A generic food's pack is a helping only if it is its own, and much like its usual amount.
  const others = ofKinds('container', 'serving', ...(usual[0] ? [] : ['slice', 'piece'])).filter(
    (one) =>
      isPackaged(food) ||
      size ||
      (helpingsIn(one) < 2 && !(usual[0] && one.portion.measure.estimated)),
  );
  return [...usual, ...[...wholes, ...others].filter(isForOne), ...fullerHelpings(choices)];
}

function forAnyAmount(choices: Choices): Counter[] {
  const { request, usual, wholes, ofKinds } = choices;
  const { holder, want } = request;
  // A serving is the usual amount, whatever else is listed.
  if (holder?.word === 'serving') return [...usual, ...fullerHelpings(choices)];
  if (holder) return forAHolder(choices);
  if (want === 'entire' && wholes[0]) return wholes;
  if (want === 'part') return [...wholes, ...usual, ...(wholes[0] ? [] : ofKinds('container'))];
  const isCount = want === 'single' || want === 'few' || want === 'many';
  return isCount ? forACount(choices) : forAHelping(choices);
}

/** The few of a food's portions that the typed amount could mean. The score chooses among them. */
export function countersMeant(request: Request): Counter[] {
  const choices = choicesFor(request);
  const all = [...choices.pick(({ called }) => called), ...forAnyAmount(choices)];
  const placeOf = (one: Counter) =>
    all.findIndex(({ portion, each }) => portion === one.portion && each === one.each);
  return all.filter((one, at) => placeOf(one) === at);
}
