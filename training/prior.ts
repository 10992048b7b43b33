/** Where fitting starts, and what holds for cases that the labelled lines seldom show. */
export const PRIOR = new Map(
  Object.entries({
    'any.food': -2,
    'explains.food': 4,
    'explains.rare': 4,
    'explains.describing': 3,
    'explains.ordinary': 1,
    'explains.filler': 1,
    'generic.standing': 1,
    'product.standing': 0.7,
    'any.product': -1,
    'any.menu': -2,
    'product.besideGeneric': -1.5,
    'menu.besideGeneric': -3,
    'list.cut.byNothing': -2,
    'prose.cut.byNothing': -2,
    'unasked.personal': -2.5,
    'product.dry': -1,
    'menu.onlyBrand': -3,
    'by.completed.food': -3,
    'british.cofid': 0.7,
    'menu.brandAsked': 2,
    'unasked.head': -1.4,
    'unasked.modifier': -0.9,
    'unasked.detail': -0.4,
    'unasked.addition': -0.5,
    'unasked.product': -0.5,
    'as.related': -1.5,
    'by.respelt.cost': -1.5,
    'by.completed.cost': -1.5,
    'by.respaced.cost': -1,
    'name.deniesWrongly': -3,
    'figures.doubtful': -3,
    'amount.before.number': 2,
    'amount.after.number': 1.5,
    'amount.inside.number': 1,
    'amount.twice': -4,
    'amount.unknown': -3,
    'holder.same': 1.5,
    'same.size': 1.5,
    'bare.usual': 1.5,
    'bare.usualOne': 1.5,
    'cooked.for.uncooked': -3,
    'raw.for.cooked': -3,
    'dry.for.cooked': -3,
    'ingredient.for.counted': -1,
  }),
);

/** A word that was not asked for never helps a food, and a guess never beats what was typed. */
export function ceilingOf(feature: string) {
  if (/^unasked\.(?:head|modifier|detail|addition|choice|product)$/.test(feature)) return -0.15;
  if (/^unasked\.(?:mini|personal|small|large|extra large)$/.test(feature)) return -1;
  return /^(?:by|unasked(?!\.(?:none|medium)))\.|besideGeneric/.test(feature)
    ? (PRIOR.get(feature) ?? 0) / 2
    : Infinity;
}
