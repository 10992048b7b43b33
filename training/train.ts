// Fits the reader's weights and typical calories to the labelled lines. The same catalogue gives
// the same weights.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Weights } from '@tracker/core/food/reader/evidence';
import { format, resolveConfig } from 'prettier';
import { CatalogueReader } from '../server/src/foods/file/catalogueReader';
import { CATALOGUE_FILE } from '../server/src/foods/file/format';
import { calorieTable } from './calorieTable';
import { fitModel } from './fitModel';
import { readLabels } from './labels';

const WEIGHTS_FILE = 'core/src/food/reader/weights.json';
const CALORIES_FILE = 'server/src/foods/reading/typicalCalories.json';

const path = join(process.env.DATA_DIR ?? '.data', 'catalogue', CATALOGUE_FILE);
const [foods, meals] = [readLabels('foods'), readLabels('meals')];
const { score, risk, askAbove } = await fitModel(CatalogueReader.open(path), foods, meals);

const inOrder = (weights: Weights) => Object.fromEntries([...weights].sort());
const fitted = { askAbove, score: inOrder(score), risk: inOrder(risk) };
writeFileSync(WEIGHTS_FILE, `${JSON.stringify(fitted, null, 2)}\n`);
const calories = JSON.stringify(calorieTable([...foods, ...meals]));
const style = { ...(await resolveConfig(CALORIES_FILE)), parser: 'json' };
writeFileSync(CALORIES_FILE, await format(calories, style));
console.log(`Wrote ${score.size} weights for the score and ${risk.size} for the risk.`);
