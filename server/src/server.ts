import { join } from 'node:path';
import { createApp } from './app';
import type { Context } from './context';
import { openDatabase } from './db/open';
import { openCatalogue } from './foods/catalogue';
import { addBuiltInPlaces, backgroundImport } from './places/importPlaces';
import type { Settings } from './settings';

export const catalogueFolder = ({ DATA_DIR }: Settings) => join(DATA_DIR, 'catalogue');

/** The whole server, not yet listening. Closing the app closes the rest. */
export async function openServer(parts: Omit<Context, 'db'>) {
  const { settings, log } = parts;
  const context: Context = { ...parts, db: await openDatabase(settings, log) };
  await addBuiltInPlaces(context.db);
  const catalogue = openCatalogue({
    folder: catalogueFolder(settings),
    sources: settings.FOOD_SOURCES,
    report: log,
  });
  const app = await createApp(context, catalogue);
  const placeImport = backgroundImport({ ...context, sources: settings.PLACE_SOURCES });
  app.addHook('onReady', async () => placeImport.start());
  app.addHook('onClose', async () => {
    await placeImport.stop();
    await catalogue.close();
    await context.db.destroy();
  });
  return { app, context };
}
