import { join } from 'node:path';
import { createApp } from './app';
import { requireNoRestore } from './backup/postgresEngine';
import type { Context } from './context';
import { prepareWhenReachable } from './db/availability';
import { migrate } from './db/migrate';
import { connect } from './db/open';
import { openCatalogue } from './foods/catalogue';
import { addBuiltInPlaces, backgroundImport } from './places/importPlaces';
import type { Settings } from './settings';
import { createUpkeep } from './upkeep/upkeep';

export const catalogueFolder = ({ DATA_DIR }: Settings) => join(DATA_DIR, 'catalogue');

/** The whole server, not yet listening. Closing the app closes the rest. */
export async function openServer(parts: Omit<Context, 'db'>) {
  const { settings, log } = parts;
  const db = connect(settings, log);
  const context: Context = { ...parts, db };
  const accounts = await prepareWhenReachable(context, async () => {
    await requireNoRestore(db);
    await migrate(db);
    await addBuiltInPlaces(db);
  }).catch((error: unknown) => db.destroy().then(() => Promise.reject(error)));
  const catalogue = openCatalogue({
    folder: catalogueFolder(settings),
    sources: settings.FOOD_SOURCES,
    report: log,
  });
  const upkeep = createUpkeep(context);
  const app = await createApp({ context, catalogue, accounts, upkeep });
  const placeImport = backgroundImport({ ...context, sources: settings.PLACE_SOURCES });
  app.addHook('onReady', async () => {
    accounts.whenPrepared(placeImport.start);
    accounts.whenPrepared(upkeep.start);
  });
  app.addHook('onClose', async () => {
    for (const each of [accounts, placeImport, upkeep]) await each.stop();
    await catalogue.close();
    await db.destroy();
  });
  return { app, context, upkeep };
}
