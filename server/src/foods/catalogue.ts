import { join } from 'node:path';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { z } from 'zod';
import { counted } from './build/tally';
import { messageOf } from './errorMessage';
import { CatalogueReader, OtherFormat } from './file/catalogueReader';
import { CATALOGUE_FILE } from './file/format';
import { sweep } from './file/install';
import { fileIdentity, notedVersions, noteSources } from './file/provenance';
import { forkBuilder } from './forkBuilder';
import type { CatalogueOptions } from './replaceCatalogue';
import { locateSources, type SourceFile } from './sources/locate';

export { replaceCatalogue } from './replaceCatalogue';

const WATCH_EVERY_MS = 1000;
const FIRST_PAUSE_MS = 15_000;
const LONGEST_PAUSE_MS = 6 * 3_600_000;

export const catalogueStatusSchema = z.object({
  foods: z.int(),
  catalogue: z.enum(['ready', 'building']),
  missingSources: z
    .array(z.string())
    .describe('Files of FOOD_SOURCES that could not be read, and are being tried again'),
});

/** The foods that a server offers: the catalogue file if it has a usable one, else the starters. */
export class Catalogue {
  private opened: CatalogueReader | null = null;
  private starters: CatalogueReader | null = null;
  private identity: string | null = null;
  private isNewerFormat = false;
  private missing: string[] = [];
  private builder: { stop: () => void; ended: Promise<void> } | null = null;
  private failures = 0;
  private nextTry: NodeJS.Timeout | undefined;
  private closed = false;
  private readonly watch = setInterval(() => this.watchFile(), WATCH_EVERY_MS).unref();

  constructor(private readonly options: CatalogueOptions) {
    this.bringUpToDate();
  }

  get reader(): CatalogueReader {
    return this.opened ?? (this.starters ??= CatalogueReader.ofStarterFoods());
  }

  status(): z.infer<typeof catalogueStatusSchema> {
    const catalogue = this.builder ? 'building' : 'ready';
    return { foods: this.reader.foods, catalogue, missingSources: this.missing };
  }

  async close(): Promise<void> {
    this.closed = true;
    clearInterval(this.watch);
    clearTimeout(this.nextTry);
    this.builder?.stop();
    await this.builder?.ended;
    this.opened?.close();
    this.starters?.close();
  }

  private bringUpToDate(): void {
    try {
      this.pickUpFile();
      sweep(this.options.folder);
      if (this.options.sources.length > 0 && !this.isNewerFormat) this.buildIfOutdated();
    } catch (error) {
      this.tryLater(messageOf(error));
    }
  }

  private buildIfOutdated(): void {
    const { folder, sources, report } = this.options;
    const files = locateSources(sources).filter(({ isStray }) => !isStray);
    if (!this.opened) return this.build(files, []);

    const noted = notedVersions(folder);
    if (!noted) {
      noteSources(folder, files);
      this.missing = [];
      report('Keeping the imported or copied food catalogue. It is rebuilt if the sources change.');
      for (const { name, problem } of files) if (problem) report(`Cannot read ${name}: ${problem}`);
      return;
    }
    const added = files.filter(({ version }) => !noted.includes(version)).map(({ name }) => name);
    const hasLostOne = noted.some((known) => files.every(({ version }) => version !== known));
    if (this.missing.length > 0) this.build(files, this.missing);
    else if (hasLostOne) this.build(files, []);
    else if (added.length > 0) this.build(files, added);
  }

  private watchFile(): void {
    const wasServing = this.opened !== null;
    if (this.opened?.hasFailed) this.identity = null;
    this.pickUpFile();
    // After a pause, since a file that is still being copied in looks damaged too.
    if (wasServing && !this.opened && !this.builder) this.tryLater('The food catalogue is lost');
  }

  /** Serves the catalogue file, if one has appeared or changed since the last look. */
  private pickUpFile(): void {
    const { folder, report } = this.options;
    const path = join(folder, CATALOGUE_FILE);
    try {
      const identity = fileIdentity(folder);
      if (identity === null || identity === this.identity) return;
      this.identity = identity;
      this.opened?.close();
      this.opened = null;
      this.opened = CatalogueReader.open(path);
      this.isNewerFormat = false;
      report(`The food catalogue has ${counted(this.opened.foods)} foods`);
    } catch (error) {
      this.isNewerFormat = error instanceof OtherFormat && error.newer;
      const advice = this.isNewerFormat
        ? 'Upgrade the server, or delete the file'
        : 'It has to be built again';
      report(`Cannot use ${path}: ${messageOf(error)}. ${advice}.`);
    }
  }

  private build(files: SourceFile[], awaited: string[]): void {
    const { folder, report } = this.options;
    report('Building the food catalogue in the background');
    const { stop, ended } = forkBuilder({ ...this.options, awaited, replace: 'unlessSkipping' });
    const settled = ended
      .then(({ hasBuilt, skipped }) => {
        sweep(folder);
        if (hasBuilt)
          noteSources(
            folder,
            files.filter(({ name }) => !skipped.includes(name)),
          );
        if (this.closed) return;
        this.pickUpFile();
        this.missing = skipped;
        if (hasBuilt && skipped.length === 0) this.failures = 0;
        else
          this.tryLater(
            hasBuilt ? `The catalogue lacks ${skipped.join(', ')}` : 'The build stopped',
          );
      })
      .catch((error) => this.tryLater(messageOf(error)))
      .finally(() => (this.builder = null));
    this.builder = { stop, ended: settled };
  }

  private tryLater(cause: string): void {
    const { sources, report, firstPauseMs = FIRST_PAUSE_MS } = this.options;
    if (this.closed || sources.length === 0) return;
    const pause = Math.min(firstPauseMs * 4 ** this.failures++, LONGEST_PAUSE_MS);
    const foods = counted(this.reader.foods);
    report(
      `${cause}. Still serving ${foods} foods; trying again in ${formatDistanceStrict(0, pause)}.`,
    );
    clearTimeout(this.nextTry);
    this.nextTry = setTimeout(() => this.bringUpToDate(), pause).unref();
  }
}

export const openCatalogue = (options: CatalogueOptions) => new Catalogue(options);
