import type { Loggable, MealItem } from '@tracker/core/food/entries';
import { kcalOf } from '@tracker/core/food/nutrients';
import { describeAmount } from '@tracker/core/food/portionLabels';
import { formatCount } from '@tracker/core/format';
import { dotted } from '@tracker/core/text';
import { kcalText } from './nutrientText';

/** The brand, unless the name says it already. */
export const brandToShow = ({ name, brand }: Loggable) =>
  brand && !name.toLowerCase().includes(brand.toLowerCase()) ? brand : null;

/** "Larkfield · 1 can (355 ml)". */
export const itemDetail = (item: MealItem) => dotted(brandToShow(item), describeAmount(item));

export const itemNames = (items: readonly MealItem[]) => items.map(({ name }) => name).join(' · ');

export const itemsKcalText = (items: readonly MealItem[]) =>
  kcalText(items.reduce((sum, item) => sum + kcalOf(item), 0));

/** "3 foods · 420 kcal". */
export const itemsSummary = (items: readonly MealItem[]) =>
  `${formatCount(items.length, 'food')} · ${itemsKcalText(items)}`;
