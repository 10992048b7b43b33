/** Where fitting starts, and what holds for cases that the labelled lines seldom show. */
const STARTS = {
  'any.food': -2,
  'any.product': -1,
  'any.menu': -1,
  'explains.food': 4,
  'explains.rare': 4,
  'explains.describing': 3,
  'explains.ordinary': 1,
  'explains.filler': 1,
  'product.standing': 0.7,
  'product.dry': -1,
  'menu.brandAsked': 2,
  'menu.onlyBrand': -3,
  'british.cofid': 0.7,
  'as.related': -1.5,
  'name.deniesWrongly': -3,
  'list.cut.byNothing': -2,
  'prose.cut.byNothing': -2,
  'amount.before.number': 2,
  'amount.after.number': 1.5,
  'amount.inside.number': 1,
  'amount.twice': -4,
  'amount.unknown': -3,
  'holder.same': 1.5,
  'holder.canned': 1.5,
  'size.same': 1.5,
  'bare.usual': 1.5,
  'portion.called': 2,
};

/**
 * Labels accept any food of about the right calories, so they do not teach that people expect
 * the plain one, under the words that they typed. These bounds do.
 */
const AT_LEAST = {
  'generic.exact': 0.7,
  'generic.familyAsked': 1,
  'generic.standing': 0.8,
  'source.starter': 0.2,
  'everyday.exact': 1.2,
  'plain.usual': 1.2,
  'menu.standing': 1,
  'name.startsLikeAnAmount': 4.5,
  'name.endsLikeAnAmount': 4,
  'state.uncookedAsAsked': 3,
};
const AT_MOST = {
  'prose.ingredientWords': -2.5,
  'prose.cut.repeats.uncounted': -2,
  'list.cut.repeats.uncounted': -1.5,
  'generic.otherFood': -2,
  'product.otherFood': -1.5,
  'name.onlyDetails': -3,
  'as.addition': -0.7,
  'by.respelt.rare': -1,
  'portion.estimatedUsual': 0,
  'portion.second': -0.5,
  'unasked.plain': 0,
  'product.joinsUnjoined': -1,
  'unasked.ofBrand': -0.4,
  'source.cofid': 0,
  'helping.kcal': 0.4,
  'any.besidePlain': -1.5,
  'generic.besideExact': -2,
  'unasked.denied': 0,
  'name.reversed': -2,
  'shortened.atTheEnd': -2.5,
  'menu.notAskedFor': -5,
  'unasked.lacksAPart': -1.5,
  'name.takesWhatIsStirredIn': -6,
  'ingredient.for.counted': -1.5,
  'raw.for.counted': -1,
  'generic.raw': 0,
  'generic.ingredient': 0,
  'list.skips.rare': -3,
  'list.skips.food': -1.5,
  'generic.oddness': -0.7,
  'unasked.head': -1.8,
  'unasked.modifier': -1.3,
  'breaks.amount': -1.2,
  'unasked.addition': -0.3,
  'unasked.detail': -0.15,
  'unasked.choice': -0.1,
  'unasked.product': -0.15,
  'size.unasked': -1,
  'portion.particular': -0.7,
  'by.completed.food': -4,
  'generic.unasked': -0.2,
  'amount.guessed': -1.2,
  'by.completed.cost': -0.75,
  'by.respelt.cost': -0.75,
  'by.respaced.cost': -0.5,
  'product.besideGeneric': -1,
  'menu.besideGeneric': -2,
  'menu.besideProduct': -0.6,
  'cut.afterBrand': -5,
  'figures.doubtful': -3,
  'figures.none': -2,
  'state.wrong': -4,
};

const floors = new Map(Object.entries(AT_LEAST));
const ceilings = new Map(Object.entries(AT_MOST));

export const PRIOR = new Map([...Object.entries(STARTS), ...floors, ...ceilings]);

export const boundsOf = (feature: string): [least: number, most: number] => [
  floors.get(feature) ?? -Infinity,
  // A guess never beats what was typed.
  ceilings.get(feature) ??
    (/^by\.|^breaks|(?:guessed|outOfOrder|otherFood)$/.test(feature) ? 0 : Infinity),
];
