/** Made-up products: code, name, serving, its size and unit, and per 100 kcal, protein, carbs, fat. */
const PRODUCTS = [
  ['0049000006346', 'Classic cola', '1 can', 355, 'ml', 39, 0, 10.6, 0],
  ['0036000291452', 'Maple crunch bar', '1 bar', 40, 'g', 375, 10, 61, 10],
  ['5901234123457', 'Vanilla skyr yogurt', '1 pot', 125, 'g', 80, 10, 9, 0.2],
  ['96385074', 'Mint pastilles', '2 mints', 5, 'g', 400, 0, 98, 0],
  ['3017620422003', 'Hazelnut spread', '', 0, 'g', null, 6.3, 57.5, 30.9],
  // 01234565 is valid both as a UPC-E and as an EAN-8.
  ['0012345000065', 'Ginger chews', '1 chew', 6, 'g', 350, 0, 87, 0],
  ['0000001234565', 'Rye crispbread', '1 slice', 10, 'g', 340, 9, 68, 2],
] as const;

const lines = PRODUCTS.map(([code, name, serving, size, unit, kcal, protein, carbs, fat]) =>
  JSON.stringify({
    code,
    product_name: name,
    brands: 'Larkfield',
    serving_size: serving,
    serving_quantity: size || undefined,
    serving_quantity_unit: unit,
    nutriments: {
      'energy-kcal_100g': kcal ?? undefined,
      proteins_100g: protein,
      carbohydrates_100g: carbs,
      fat_100g: fat,
    },
  }),
);

/** In the form of Open Food Facts' export. */
export const PRODUCTS_JSONL = lines.join('\n');
