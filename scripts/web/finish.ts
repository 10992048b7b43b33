import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzipSync } from 'node:zlib';
import { filesIn } from '../files';
import { addFonts } from './fonts';
import { SPLASH } from './splash';
import { splitScript } from './splitScript';

async function compress(file: string) {
  const bytes = readFileSync(file);
  writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
  writeFileSync(`${file}.br`, await promisify(brotliCompress)(bytes));
}

/** Readies Expo's export for a slow link. The app's code stays as it is. */
export async function finishWebApp(folder: string) {
  const index = join(folder, 'index.html');
  const page = readFileSync(index, 'utf8')
    .replace('</head>', `${await addFonts(folder)}</head>`)
    .replace(/<script src="(.+?)" defer><\/script>/, (_, address) => splitScript(folder, address))
    .replace('<div id="root">', `<div id="root">${SPLASH}`);
  writeFileSync(index, page);
  await Promise.all(
    filesIn(folder)
      .filter((file) => /\.(html|js|wasm|ico)$/.test(file))
      .map(compress),
  );
}
