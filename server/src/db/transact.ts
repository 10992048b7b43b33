import { setImmediate as nextTurn } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import { hasRowLocks } from './open';
import type { Database } from './tables';

interface Job {
  /** Resolves to the step that hands its result over. */
  run(tx: Database): Promise<() => void>;
  reject(error: unknown): void;
}

const BEGIN = CompiledQuery.raw('SAVEPOINT job');
const UNDO = CompiledQuery.raw('ROLLBACK TO job');
const END = CompiledQuery.raw('RELEASE job');

const MOST_TURNS_TO_GATHER = 100;

const waiting = new WeakMap<Database, Job[]>();
const lastTurns = new WeakMap<Database, Map<string, Promise<unknown>>>();

async function runAlone(tx: Database, { run, reject }: Job) {
  await tx.executeQuery(BEGIN);
  const answer = await run(tx).catch(async (error: unknown) => {
    // A full disk ends the whole transaction, and with it every job's work.
    await tx.executeQuery(UNDO).catch(() => Promise.reject(error));
    return () => reject(error);
  });
  await tx.executeQuery(END);
  return answer;
}

/**
 * Waits for as long as each turn of the event loop brings more. Node accepts one connection a turn,
 * so a commit in every turn would leave new phones waiting behind those that are connected.
 */
async function gather(jobs: Job[]) {
  for (let turn = 0, seen = 0; jobs.length > seen && turn < MOST_TURNS_TO_GATHER; turn++) {
    // The first wait only ends the turn in which the first job came.
    if (turn > 0) seen = jobs.length;
    await nextTurn();
  }
}

async function commitTogether(db: Database, jobs: Job[]) {
  await gather(jobs);
  waiting.delete(db);
  const answers: (() => void)[] = [];
  try {
    await db.transaction().execute(async (tx) => {
      for (const job of jobs) answers.push(await runAlone(tx, job));
    });
    for (const answer of answers) answer();
  } catch (error) {
    for (const { reject } of jobs) reject(error);
  }
}

/**
 * Runs `work` whole or not at all, and resolves once it is on disk. On SQLite, work that arrives
 * together shares one commit, and so one wait for the disk. PostgreSQL does that by itself.
 */
export function transact<Result>(db: Database, work: (tx: Database) => Promise<Result>) {
  if (hasRowLocks(db)) return db.transaction().execute(work);
  return new Promise<Result>((resolve, reject) => {
    const jobs = waiting.get(db) ?? [];
    waiting.set(db, jobs);
    jobs.push({ run: (tx) => work(tx).then((result) => () => resolve(result)), reject });
    if (jobs.length === 1) void commitTogether(db, jobs);
  });
}

/**
 * `transact`, once the player's earlier ones have ended. Many sent at once would otherwise fill a
 * shared commit, or every connection, while other players wait.
 */
export function transactInTurn<Result>(
  db: Database,
  userId: string,
  work: (tx: Database) => Promise<Result>,
) {
  const turns = lastTurns.get(db) ?? new Map<string, Promise<unknown>>();
  const start = () => transact(db, work);
  const turn = turns.get(userId)?.then(start, start) ?? start();
  lastTurns.set(db, turns.set(userId, turn));
  return turn.finally(() => turns.get(userId) === turn && turns.delete(userId));
}
