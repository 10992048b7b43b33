// During a restore, the tables of the database being replaced are in a schema beside the backup's.
import { sql, type Expression, type SqlBool } from 'kysely';
import { isOutage, isOutOfSpace } from '../db/faults';
import type { Database, Tables } from '../db/tables';

type ReplacedTables = { [Table in keyof Tables as `replaced.${Table}`]: Tables[Table] };

export const withReplaced = (db: Database) => db.withTables<ReplacedTables>();

export interface Restoring {
  db: ReturnType<typeof withReplaced>;
  now(): number;
  /** The replaced database went on from this backup, so what it lacks was removed. */
  isSuccessor: boolean;
  /** The backup is from before deleted accounts were listed. */
  predatesDeletionList: boolean;
}

/** The replaced database can be broken in any way. Only a fault that will pass stops a restore. */
export function asDamage(error: unknown): false {
  if (isOutage(error) || isOutOfSpace(error)) throw error;
  return false;
}

/** Copies the replaced database's rows that meet the condition, unless their key is taken. */
export const copyRows = (
  db: Restoring['db'],
  table: keyof Tables,
  condition: Expression<SqlBool> = sql`true`,
) =>
  sql`
    insert into ${sql.table(table)}
    select * from ${sql.table(`replaced.${table}`)} as theirs where ${condition}
    on conflict do nothing`.execute(db);

/** Whether each of these columns names an account that the restored database has. */
export const namesRestoredPlayers = (...columns: string[]) =>
  sql
    .join(
      columns.map((column) => sql`${sql.ref(column)} in (select id from users)`),
      sql` and `,
    )
    .$castTo<SqlBool>();
