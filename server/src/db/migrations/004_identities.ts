import type { Kysely } from 'kysely';
import { player, required } from './columns';

export async function up({ schema }: Kysely<unknown>) {
  await schema
    .createTable('identities')
    .addColumn('provider', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('user_id', 'text', player)
    .addPrimaryKeyConstraint('identities_key', ['provider', 'subject'])
    .execute();
  await schema.createIndex('identities_by_user').on('identities').column('user_id').execute();
}
