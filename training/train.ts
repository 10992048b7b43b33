// Fits the reader's weights to the labelled lines. The same catalogue gives the same weights.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Weights } from '@tracker/core/food/reader/evidence';
import { CatalogueReader } from '../server/src/foods/file/catalogueReader';
import { CATALOGUE_FILE } from '../server/src/foods/file/format';
import { LineFinder } from '../server/src/foods/reading/lineFinder';
import { fitModel } from './fitModel';
import { readLabels } from './labels';

const WEIGHTS_FILE = 'core/src/food/reader/weights.json';

const path = join(process.env.DATA_DIR ?? '.data', 'catalogue', CATALOGUE_FILE);
const finder = new LineFinder(CatalogueReader.open(path));
const { score, risk, askAbove } = await fitModel(finder, readLabels('foods'), readLabels('meals'));

const inOrder = (weights: Weights) => Object.fromEntries([...weights].sort());
const fitted = { askAbove, score: inOrder(score), risk: inOrder(risk) };
writeFileSync(WEIGHTS_FILE, `${JSON.stringify(fitted, null, 2)}\n`);
console.log(`Wrote ${score.size} weights for the score and ${risk.size} for the risk.`);
