import { buildCatalogue, type Report } from './build/buildCatalogue';
import { install } from './file/install';
import { locateSources } from './sources/locate';

export interface CatalogueOptions {
  /** Holds the catalogue file. */
  folder: string;
  /** Publishers' names, files, folders or URLs. */
  sources: string[];
  report: Report;
}

/** Replaces the catalogue with one built from `sources`. If any cannot be read, nothing changes. */
export async function replaceCatalogue({
  folder,
  sources,
  report,
}: CatalogueOptions): Promise<void> {
  const files = locateSources(sources);
  await install(
    folder,
    (scratch) => buildCatalogue(files, scratch, report),
    () => report('Waiting for another build of the food catalogue to end'),
  );
}
