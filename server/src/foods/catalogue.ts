import { fork, type ChildProcess } from 'node:child_process';
import { extname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { counted } from './build/tally';
import { messageOf } from './errorMessage';
import { CatalogueReader, OtherFormat } from './file/catalogueReader';
import { CATALOGUE_FILE } from './file/format';
import { sweep } from './file/install';
import { compareSources, fileIdentity, noteSources } from './file/provenance';
import type { CatalogueOptions } from './replaceCatalogue';
import { locateSources, type SourceFile } from './sources/locate';

export { replaceCatalogue } from './replaceCatalogue';

const WATCH_EVERY_MS = 1000;

function forkBuilder({ folder, sources }: CatalogueOptions): ChildProcess {
  const extension = extname(import.meta.url);
  const entry = fileURLToPath(new URL(`builderProcess${extension}`, import.meta.url));
  // A build makes millions of short-lived objects, which a larger nursery collects more cheaply.
  const execArgv = [
    '--max-semi-space-size=48',
    ...(extension === '.ts' ? ['--import', 'tsx'] : []),
  ];
  return fork(entry, [folder, ...sources], { execArgv });
}

/** The foods that a server offers: the catalogue file if it has a usable one, else the starters. */
export class Catalogue {
  private current: CatalogueReader | null = null;
  private identity: string | null = null;
  private builder: { process: ChildProcess; ended: Promise<void> } | null = null;
  private closed = false;
  private readonly watch = setInterval(() => this.pickUpFile(), WATCH_EVERY_MS).unref();

  constructor(private readonly options: CatalogueOptions) {
    try {
      this.start();
    } catch (error) {
      this.giveUp(messageOf(error));
    }
  }

  get reader(): CatalogueReader {
    return (this.current ??= CatalogueReader.ofStarterFoods());
  }

  status(): { foods: number; catalogue: 'ready' | 'building' } {
    return { foods: this.reader.foods, catalogue: this.builder ? 'building' : 'ready' };
  }

  async close(): Promise<void> {
    this.closed = true;
    clearInterval(this.watch);
    this.builder?.process.kill();
    await this.builder?.ended;
    this.current?.close();
  }

  private start(): void {
    const { folder, sources, report } = this.options;
    const found = this.pickUpFile();
    sweep(folder);
    if (sources.length === 0 || found === 'newer') return;

    const files = locateSources(sources);
    const comparison = found === 'opened' ? compareSources(folder, files) : 'changed';
    if (comparison === 'changed') this.build(files);
    if (comparison === 'unmet') {
      noteSources(folder, files);
      report('Keeping the imported or copied food catalogue. It is rebuilt if the sources change.');
    }
  }

  /** Serves the catalogue file, if one has appeared or been replaced since the last look. */
  private pickUpFile(): 'opened' | 'newer' | 'none' {
    const path = join(this.options.folder, CATALOGUE_FILE);
    try {
      const identity = fileIdentity(this.options.folder);
      if (identity === null || identity === this.identity) return 'none';
      this.identity = identity;
      const opened = CatalogueReader.open(path);
      this.current?.close();
      this.current = opened;
      this.options.report(`The food catalogue has ${counted(opened.foods)} foods`);
      return 'opened';
    } catch (error) {
      const newer = error instanceof OtherFormat && error.newer;
      const advice = newer ? 'Upgrade the server, or delete the file' : 'It has to be built again';
      this.options.report(`Cannot use ${path}: ${messageOf(error)}. ${advice}.`);
      return newer ? 'newer' : 'none';
    }
  }

  private build(files: SourceFile[]): void {
    const { folder, report } = this.options;
    report('Building the food catalogue in the background');
    const process = forkBuilder(this.options);
    process.on('message', (line) => report(String(line)));
    process.on('error', (error) => report(error.message));
    const ended = new Promise((resolve) => process.once('close', resolve))
      .then((code) => {
        sweep(folder);
        if (code === 0) noteSources(folder, files);
        if (this.closed) return;
        if (code === 0) this.pickUpFile();
        else this.giveUp('The build stopped');
      })
      .catch((error) => this.giveUp(messageOf(error)))
      .finally(() => (this.builder = null));
    this.builder = { process, ended };
  }

  private giveUp(cause: string): void {
    const foods = counted(this.reader.foods);
    this.options.report(`${cause}. Still serving ${foods} foods; the next start tries again.`);
  }
}

export const openCatalogue = (options: CatalogueOptions) => new Catalogue(options);
