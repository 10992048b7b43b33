import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { Build, type Report } from './build/buildCatalogue';
import { counted } from './build/tally';
import { messageOf } from './errorMessage';
import { CatalogueReader } from './file/catalogueReader';
import { CATALOGUE_FILE } from './file/format';
import { install } from './file/install';
import { download, type DownloadOptions } from './sources/download';
import { locateSources, type SourceFile } from './sources/locate';
import { SIZE_WARNINGS } from './sources/publishers';

export interface CatalogueOptions {
  /** Holds the catalogue file. */
  folder: string;
  /** Publishers' names, files, folders or URLs. */
  sources: string[];
  report: Report;
  /** The first pause before something that failed is tried again. Later ones are longer. */
  firstPauseMs?: number;
}

export interface BuildOptions extends CatalogueOptions {
  /** Whether a much smaller catalogue may replace the present one. */
  replace?: boolean | 'unlessSkipping';
  /** Names of the only files that the present catalogue lacks. Without one, it is not rebuilt. */
  awaited?: string[];
}

async function readInto(build: Build, file: SourceFile, downloads: DownloadOptions) {
  const { name, location, problem } = file;
  if (problem) throw new Error(problem);
  if (typeof location === 'string') return build.read(name, location);
  downloads.report(`Downloading ${name}`);
  const path = await download(location, downloads);
  await build.read(name, path).catch((error: unknown) => {
    rmSync(path);
    throw error;
  });
}

/** How many foods a server would find in `folder` now. */
function presentFoods(folder: string): number {
  try {
    const reader = CatalogueReader.open(join(folder, CATALOGUE_FILE));
    reader.close();
    return reader.foods;
  } catch {
    return 0;
  }
}

function refuseToShrink({ folder, replace }: BuildOptions, foods: number, skipped: string[]): void {
  const isWhole = skipped.length === 0;
  if (replace === true || (replace && isWhole)) return;
  const present = presentFoods(folder);
  // A source that is down for an hour must not take away foods that are already here.
  if (foods >= (isWhole ? present / 2 : present)) return;
  const advice = replace ? '' : '. Name every source that you want in it, or add --replace';
  throw new Error(`Not replacing ${counted(present)} foods with ${counted(foods)}${advice}`);
}

/**
 * Replaces the catalogue with one built from `sources`, and gives the names of the files that it
 * had to do without. `onSkip` hears of each of those even if the build then fails.
 */
export async function replaceCatalogue(
  options: BuildOptions,
  onSkip?: (name: string) => void,
): Promise<{ skipped: string[] }> {
  const { folder, sources, report, awaited = [] } = options;
  const downloads = { ...options, folder: join(folder, 'downloads') };
  const skipped: string[] = [];

  const readAny = async (build: Build, files: SourceFile[]) => {
    let hasRead = false;
    for (const file of files) {
      try {
        await readInto(build, file, downloads);
        hasRead = true;
      } catch (error) {
        report(`Skipped ${file.name}: ${messageOf(error)}`);
        if (file.isStray) continue;
        skipped.push(file.name);
        onSkip?.(file.name);
      }
    }
    return hasRead;
  };

  const buildIn = async (scratch: string) => {
    sources.flatMap((source) => SIZE_WARNINGS.get(source) ?? []).forEach((line) => report(line));
    const files = locateSources(sources);
    const needed = files.filter(({ name }) => awaited.length === 0 || awaited.includes(name));
    const build = new Build(scratch, report);
    try {
      if (!(await readAny(build, needed))) throw new Error(`Could not read ${skipped.join(', ')}`);
      await readAny(
        build,
        files.filter((file) => !needed.includes(file)),
      );
      const { path, foods } = await build.write();
      refuseToShrink(options, foods, skipped);
      if (skipped.length === 0) rmSync(downloads.folder, { recursive: true, force: true });
      return path;
    } finally {
      build.close();
    }
  };
  await install(folder, buildIn, () =>
    report('Waiting for another build of the food catalogue to end'),
  );
  return { skipped };
}
