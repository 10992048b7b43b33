import { parseChunked } from '@discoveryjs/json-ext';
import { z } from 'zod';
import { codeField, foodCodeField, optionalNumber, optionalText } from './fields';
import type { Figures, GenericRow, ProductRow, SourceRow, TakeRow } from './sourceRow';

const OTHER_NAMES_ATTRIBUTE = 1001;
const USUAL_AMOUNT = 'Quantity not specified';

const categoryIn = (field: string) =>
  z
    .object({ [field]: optionalText })
    .transform((category) => category[field] ?? '')
    .catch('');

const foodSchema = z.object({
  description: z.string(),
  foodNutrients: z.array(
    z.object({ nutrient: z.object({ id: optionalNumber }).optional(), amount: optionalNumber }),
  ),
});

const portionsSchema = z
  .array(
    z.object({
      gramWeight: optionalNumber,
      sequenceNumber: optionalNumber,
      portionDescription: optionalText,
      amount: optionalNumber,
      modifier: optionalText,
    }),
  )
  .catch([])
  .transform((all) => all.sort((a, b) => (a.sequenceNumber ?? 0) - (b.sequenceNumber ?? 0)));

function figuresOf({ foodNutrients }: z.infer<typeof foodSchema>): Figures {
  const amount = (id: number) =>
    foodNutrients.find(({ nutrient }) => nutrient?.id === id)?.amount ?? null;
  return {
    kcal: amount(1008) ?? amount(2048) ?? amount(2047),
    protein: amount(1003),
    carbs: amount(1005),
    fat: amount(1004),
    fiber: amount(1079),
    sugar: amount(2000) ?? amount(1063),
    sodium: amount(1093),
  };
}

const surveySchema = foodSchema
  .extend({
    foodCode: foodCodeField,
    wweiaFoodCategory: categoryIn('wweiaFoodCategoryDescription'),
    foodPortions: portionsSchema,
    foodAttributes: z
      .array(z.object({ value: optionalText, foodAttributeType: z.object({ id: optionalNumber }) }))
      .catch([]),
  })
  .transform((food): GenericRow => {
    const portions = food.foodPortions.map((portion) => ({
      label: portion.portionDescription,
      amount: portion.gramWeight ?? 0,
    }));
    return {
      source: 'usda-survey',
      code: food.foodCode,
      name: food.description,
      otherNames: food.foodAttributes
        .filter(({ foodAttributeType }) => foodAttributeType.id === OTHER_NAMES_ATTRIBUTE)
        .map(({ value }) => value),
      category: food.wweiaFoodCategory,
      figures: figuresOf(food),
      portions: portions.filter(({ label }) => label !== USUAL_AMOUNT),
      usualAmount: portions.find(({ label }) => label === USUAL_AMOUNT)?.amount || null,
    };
  });

const legacySchema = foodSchema
  .extend({
    ndbNumber: foodCodeField,
    foodCategory: categoryIn('description'),
    foodPortions: portionsSchema,
  })
  .transform((food): GenericRow => ({
    source: 'usda-sr-legacy',
    code: food.ndbNumber,
    name: food.description,
    otherNames: [],
    category: food.foodCategory,
    figures: figuresOf(food),
    portions: food.foodPortions.map((portion) => ({
      label: `${portion.amount ?? 1} ${portion.modifier}`,
      amount: portion.gramWeight ?? 0,
    })),
    usualAmount: null,
  }));

const brandedSchema = foodSchema
  .extend({
    gtinUpc: codeField,
    brandName: optionalText,
    brandOwner: optionalText,
    brandedFoodCategory: optionalText,
    packageWeight: optionalText,
    servingSize: optionalNumber,
    servingSizeUnit: optionalText,
    householdServingFullText: optionalText,
    publicationDate: optionalText,
  })
  .transform((food): ProductRow => ({
    source: 'usda-branded',
    code: food.gtinUpc,
    name: food.description,
    brand: food.brandName,
    owner: food.brandOwner,
    figures: figuresOf(food),
    category: food.brandedFoodCategory,
    estimated: false,
    alcohol: 0,
    // MG, IU and MC are slips for grams.
    unit: /^ml/i.test(food.servingSizeUnit) ? 'ml' : 'g',
    servingAmount: food.servingSize,
    servingText: food.householdServingFullText,
    packText: food.packageWeight,
    english: true,
    published: Date.parse(food.publicationDate) || 0,
    scans: 0,
  }));

const SCHEMA_OF_LIST = new Map<string, z.ZodType<SourceRow>>([
  ['SurveyFoods', surveySchema],
  ['SRLegacyFoods', legacySchema],
  ['BrandedFoods', brandedSchema],
]);

/** Takes the foods parsed so far out of `file`, all but the last `unfinished` ones. */
function takeFoods(file: unknown, unfinished: number, take: TakeRow): void {
  for (const [listName, foods] of Object.entries(file ?? {})) {
    const schema = SCHEMA_OF_LIST.get(listName);
    if (!schema || !Array.isArray(foods)) {
      throw new Error("it is not USDA's survey, SR Legacy or branded foods");
    }
    for (const food of foods.splice(0, foods.length - unfinished)) {
      if (food !== null) take(schema.safeParse(food).data ?? null);
    }
  }
}

/** Reads a FoodData Central JSON file, holding only one chunk's foods in memory at a time. */
export async function readUsda(bytes: AsyncIterable<Uint8Array>, take: TakeRow): Promise<void> {
  let isWhole = false;
  await parseChunked(bytes, {
    onChunk: (_parsed, _chunk, _pending, state) => takeFoods(state.currentRootValue, 1, take),
    // The parser accepts a file that stops after any bracket, but calls this only for a whole one.
    onRootValue: (file) => {
      takeFoods(file, 0, take);
      isWhole = true;
    },
  }).catch((error) => {
    if (!(error instanceof SyntaxError)) throw error;
    isWhole = false;
  });
  if (!isWhole) throw new Error('it is cut short, or is not JSON');
}
