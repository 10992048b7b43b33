import { z } from 'zod';
import { timezoneSchema, userSchema } from '../account/user';
import { instantSchema, localDateSchema } from '../dates';
import { problemSchema } from '../errors';
import { idSchema } from '../ids';
import { inboxSchema } from '../social/inbox';

export const MOST_WRITES_PER_SYNC = 500;
export const LARGEST_BODY_BYTES = 2 * 1024 * 1024;
export const LARGEST_ANSWER_BYTES = 1_000_000;

const opSchema = z.enum(['put', 'delete'], 'op must be put or delete');
const recordSchema = z.record(z.string(), z.unknown(), 'A write needs a record');

export const writeSchema = z.object({
  id: idSchema,
  at: instantSchema.describe('When the player acted.'),
  timezone: timezoneSchema.optional().describe("Where the player acted, if not the call's zone."),
  kind: z.string('A write needs a kind').max(40, 'No kind of record has so long a name'),
  op: opSchema,
  record: recordSchema,
  replaces: idSchema
    .nullish()
    .describe(
      "The id of the last write to this record that the device had seen, or null for none. If left out, the call's cursor says what it had seen.",
    ),
  notBefore: instantSchema
    .optional()
    .describe('A `serverTime` that the device had before the player acted, if later than `at`.'),
  createdAt: instantSchema
    .optional()
    .describe('When the record was first written, for one that is sent again after a restore.'),
});
export type Write = z.infer<typeof writeSchema>;

export const syncRequestSchema = z.object({
  cursor: z.int('cursor must be 0 or the cursor of an earlier answer').min(0),
  timezone: timezoneSchema,
  // Each write is checked alone, so that a bad one does not hold back the others.
  writes: z
    .array(z.looseObject({ id: z.string('A write needs an id').max(64) }))
    .max(MOST_WRITES_PER_SYNC, `One sync can carry up to ${MOST_WRITES_PER_SYNC} writes`)
    .default([]),
  pageBytes: z
    .int()
    .min(1)
    .optional()
    .describe('The most JSON to send as the page, though never less than one change.'),
  inColumns: z.boolean().optional().describe('Asks for `columns` in place of `changes`.'),
  previewOf: localDateSchema.optional().describe('The day to show while a long pull goes on.'),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

const writeResultSchema = z.object({
  id: z.string(),
  status: z.enum(['applied', 'rejected']),
  error: problemSchema.optional(),
});
export type WriteResult = z.infer<typeof writeResultSchema>;

const changeSchema = z.object({
  kind: z.string(),
  key: z.string().optional().describe('What identifies the record in its kind, if not its `id`.'),
  op: opSchema,
  record: recordSchema,
  createdAt: z.string().nullable().describe('When the record was first written.'),
  write: z
    .object({ id: z.string(), at: z.string(), timezone: z.string() })
    .nullable()
    .describe('The write that made this version; null for records that the server makes.'),
});
export type Change = z.infer<typeof changeSchema>;

const columnsSchema = z.object({
  order: z.array(z.int()).describe('For each change in turn, the table whose next row it is.'),
  tables: z.array(
    changeSchema.pick({ kind: true, op: true }).extend({
      timezone: z.string().nullable(),
      fields: z.array(z.string()),
      columns: z
        .array(z.array(z.unknown()))
        .describe("`key`, `createdAt`, the write's `id`, its `at` if that differs, then `fields`."),
    }),
  ),
});
export type Columns = z.infer<typeof columnsSchema>;

export const syncAnswerSchema = z.object({
  results: z.array(writeResultSchema),
  changes: z.array(changeSchema),
  columns: columnsSchema.optional(),
  cursor: z.int(),
  more: z.boolean(),
  total: z.int().describe('How many records the player has, to show the progress of a first pull.'),
  me: userSchema,
  preview: z
    .array(changeSchema)
    .optional()
    .describe('If there is more: the habits and the records of `previewOf`, ahead of their turn.'),
  inbox: inboxSchema.shape.items.optional().describe('Only for a call that has no writes.'),
  serverTime: z.string().optional(),
});
export type SyncAnswer = z.infer<typeof syncAnswerSchema>;

/** The 409 for a cursor that the server never gave out: it was restored from a backup. */
export const UNKNOWN_CURSOR = 'unknown_cursor';

/** The 401 for a sign-in that nobody ended: the server was restored from a backup made before it. */
export const SESSION_LOST = 'session_lost';

/** The 400 for a zone name that the server does not know. An offset such as +05:30 always passes. */
export const UNKNOWN_TIMEZONE = 'unknown_timezone';
