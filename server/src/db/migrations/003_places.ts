import type { Kysely } from 'kysely';
import { primaryKey, required } from './columns';

export async function up({ schema }: Kysely<unknown>) {
  await schema
    .createTable('places')
    .addColumn('id', 'text', primaryKey)
    .addColumn('name', 'text', required)
    .addColumn('category', 'text', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lon', 'double precision', required)
    .addColumn('band', 'integer', required)
    .execute();
  await schema
    .createIndex('places_by_position')
    .on('places')
    .columns(['band', 'lon', 'lat', 'category'])
    .execute();

  await schema.createTable('place_imports').addColumn('version', 'text', primaryKey).execute();
}
