import { randomUUID } from 'node:crypto';
import type { Database } from '../db/tables';
import { carryDeletedAccounts, carryNewAccounts, carrySettings } from './carryAccounts';
import { carryFriendships } from './carryFriendships';
import { carryRecords } from './carryRecords';
import { carrySignIns } from './carrySignIns';
import { asDamage, withReplaced, type Restoring } from './replaced';

/** In order, each with what holds if it cannot be done. */
const STEPS: [(restoring: Restoring) => Promise<void>, string][] = [
  [carryDeletedAccounts, 'which accounts were deleted: they are back'],
  [carrySettings, 'which settings were changed: phones will give theirs back'],
  [carryNewAccounts, 'which accounts were made: their phones keep the records for the same email'],
  [carrySignIns, 'which sign-ins were ended'],
  [carryFriendships, 'which friends were added or removed: friendships are as they were'],
  [
    carryRecords,
    'which records were logged or deleted: they are as they were, unless a phone knows better',
  ],
];

/** Not so for a database that was started afresh, or for an older copy. */
async function wentOnFromBackup(db: Restoring['db']) {
  const sameLineage = await db
    .selectFrom('lineage')
    .select('id')
    .where('id', 'in', db.selectFrom('replaced.lineage').select('id'))
    .executeTakeFirst();
  const behind = await db
    .selectFrom('users as ours')
    .innerJoin('replaced.users as theirs', 'theirs.id', 'ours.id')
    .select('ours.id')
    .whereRef('theirs.cursor', '<', 'ours.cursor')
    .limit(1)
    .executeTakeFirst();
  return sameLineage !== undefined && behind === undefined;
}

/**
 * Brings a restored backup up to date with what the replaced database knows of accounts, sign-ins,
 * settings, friends and records. Damage to one part spares the others. Resolves to what could not be
 * known, and if there is any, every sign-in has been ended.
 */
export async function carryOver(restored: Database, facts: Omit<Restoring, 'db' | 'isSuccessor'>) {
  const db = withReplaced(restored);
  // These may have been used or seen since.
  await db.deleteFrom('sign_in_codes').execute();
  await db.deleteFrom('inbox_items').execute();

  const isSuccessor = await wentOnFromBackup(db).catch(asDamage);
  const unknown = [];
  for (const [carry, otherwise] of STEPS) {
    const carrying = db.transaction().execute((tx) => carry({ ...facts, db: tx, isSuccessor }));
    const isDone = await carrying.then(() => true, asDamage);
    if (!isDone || !isSuccessor) unknown.push(otherwise);
  }
  if (unknown.length > 0) {
    await db
      .updateTable('sessions')
      .set({ ended_by: 'restore' })
      .where('ended_by', 'is', null)
      .execute();
    await db.updateTable('lineage').set({ id: randomUUID() }).execute();
  }
  return unknown;
}
