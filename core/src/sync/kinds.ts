import { z } from 'zod';
import type { LocalDate } from '../dates';
import {
  codeToLookUpSchema,
  foodEntrySchema,
  mealTemplateSchema,
  ownFoodSchema,
} from '../food/entries';
import { namedPortionSchema } from '../food/namedPortions';
import type { ChallengeProgress, CheckIn, UserAchievement } from '../game/progress';
import type { XpEvent } from '../game/xp';
import { habitCheckSchema, habitSchema } from '../habits/habits';
import { idSchema } from '../ids';
import { reminderSchema } from '../reminders/reminders';
import { waterEntrySchema, type PastWaterGoal } from '../water/water';
import { weightEntrySchema } from '../weight/weight';
import {
  exerciseSchema,
  routineSchema,
  workoutSchema,
  type PersonalRecord,
} from '../workouts/workouts';

/** What a player can write. A kind comes after the kinds that it can refer to. */
export const RECORD_SCHEMAS = {
  ownFood: ownFoodSchema,
  namedPortion: namedPortionSchema,
  foodEntry: foodEntrySchema,
  codeToLookUp: codeToLookUpSchema,
  mealTemplate: mealTemplateSchema,
  waterEntry: waterEntrySchema,
  weightEntry: weightEntrySchema,
  habit: habitSchema,
  habitCheck: habitCheckSchema,
  exercise: exerciseSchema,
  routine: routineSchema,
  workout: workoutSchema,
  reminder: reminderSchema,
};
export type WritableKind = keyof typeof RECORD_SCHEMAS;
export const WRITABLE_KINDS = Object.keys(RECORD_SCHEMAS) as WritableKind[];
export const isWritable = (kind: string): kind is WritableKind =>
  (WRITABLE_KINDS as string[]).includes(kind);

/** What only the server makes. */
interface ServerRecords {
  xpEvent: XpEvent;
  personalRecord: PersonalRecord;
  pastWaterGoal: PastWaterGoal;
  pastCalorieGoal: { id: string; date: LocalDate; kcal: number };
  checkIn: CheckIn;
  challengeProgress: ChallengeProgress;
  userAchievement: UserAchievement;
}

type Records = { [K in WritableKind]: z.output<(typeof RECORD_SCHEMAS)[K]> } & ServerRecords;
export type Kind = keyof Records;
export type RecordOf<K extends Kind> = Records[K];
export type RecordInput<K extends WritableKind> = z.input<(typeof RECORD_SCHEMAS)[K]>;

/** Whether the records of a kind pile up day by day. A phone opens only the recent ones of those. */
export const PILES_UP = {
  ownFood: false,
  namedPortion: false,
  foodEntry: true,
  codeToLookUp: false,
  mealTemplate: false,
  waterEntry: true,
  weightEntry: true,
  habit: false,
  habitCheck: true,
  exercise: false,
  routine: false,
  workout: true,
  reminder: false,
  xpEvent: true,
  personalRecord: true,
  pastWaterGoal: false,
  pastCalorieGoal: false,
  checkIn: true,
  challengeProgress: true,
  userAchievement: false,
} as const satisfies Record<Kind, boolean>;
/** The kinds that a screen may read whole. */
export type SmallKind = { [K in Kind]: (typeof PILES_UP)[K] extends true ? never : K }[Kind];
export const KINDS = Object.keys(PILES_UP) as Kind[];
export const isKnownKind = (kind: string): kind is Kind => Object.hasOwn(PILES_UP, kind);

/** Kinds that are keyed by something other than `id`. */
const NATURAL_KEYS = {
  weightEntry: weightEntrySchema.pick({ date: true }),
  habitCheck: habitCheckSchema,
  pastWaterGoal: z.object({ date: z.string() }),
  challengeProgress: z.object({ challengeId: z.string(), periodStart: z.string() }),
  userAchievement: z.object({ achievementId: z.string(), tier: z.int() }),
};
const ID_KEY = z.object({ id: idSchema });

/** The fields that identify a record: all that a delete carries. */
export type KeyOf<K extends Kind> = K extends keyof typeof NATURAL_KEYS
  ? z.output<(typeof NATURAL_KEYS)[K]>
  : { id: string };

const keySchemaOf = (kind: Kind): z.ZodObject =>
  (NATURAL_KEYS as Partial<Record<Kind, z.ZodObject>>)[kind] ?? ID_KEY;

const keyNamesOf = (kind: Kind) => Object.keys(keySchemaOf(kind).shape);

export const keyFieldsOf = (kind: Kind, record: object) =>
  Object.fromEntries(keyNamesOf(kind).map((field) => [field, Reflect.get(record, field)]));

export const keyOf = (kind: Kind, record: object) =>
  keyNamesOf(kind)
    .map((field) => Reflect.get(record, field))
    .join(':');

/** The schema that a write's record must pass, on the phone and on the server. */
export const schemaOfWrite = (kind: WritableKind, op: 'put' | 'delete'): z.ZodType<object> =>
  op === 'put' ? RECORD_SCHEMAS[kind] : keySchemaOf(kind);
