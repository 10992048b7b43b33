import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import subsetFont from 'subset-font';
import { filesIn } from '../files';

const WOFF2 = { targetFormat: 'woff2', noHinting: true } as const;
const WHOLE = { ...WOFF2, keepAllGlyphs: true };
const STAND_IN = `local('Arial'), local('Roboto'), local('Liberation Sans')`;

/** Every icon whose name is quoted in the source, filled and outlined. */
function iconsInUse() {
  const source = ['mobile/src', 'core/src']
    .flatMap(filesIn)
    .filter((file) => !file.includes('__tests__'))
    .map((file) => readFileSync(file, 'utf8'));
  const quoted = new Set(source.join().match(/(?<=['"])[a-z-]+(?=['"])/g));
  const used = Object.entries(glyphs).filter(
    ([name]) => quoted.has(name) || quoted.has(name.replace(/-outline$/, '')),
  );
  return String.fromCodePoint(...used.map(([, glyph]) => glyph));
}

const rule = (family: string, source: string, display = 'swap') =>
  `@font-face { font-family: ${family}; src: ${source}; font-display: ${display} }`;

/**
 * Adds small copies of the app's fonts to the folder, and returns the page's rules for them.
 * expo-font looks in a sheet of this id first, so the app does not wait for its own copies.
 */
export async function addFonts(folder: string) {
  function store(font: Buffer) {
    const address = `assets/${createHash('md5').update(font).digest('hex')}.woff2`;
    writeFileSync(join(folder, address), font);
    return `url(/${address})`;
  }

  const rules = [];
  for (const file of filesIn(folder).filter((path) => path.endsWith('.ttf'))) {
    const [name, font] = [basename(file).replace(/\..*/, ''), readFileSync(file)];
    if (name === 'Ionicons') {
      rules.push(rule('ionicons', store(await subsetFont(font, iconsInUse(), WOFF2)), 'block'));
    } else {
      rules.push(rule(name, STAND_IN), rule(name, store(await subsetFont(font, '', WHOLE))));
    }
  }
  return `<style id="expo-generated-fonts">${rules.join('\n')}</style>`;
}
