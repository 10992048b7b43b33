import { z } from 'zod';
import { wholeNumberBetween } from '../range';
import { textLine } from '../text';
import { bodyWeightKgSchema, weightUnitSchema } from '../weight/weight';

export const usernameSchema = z
  .string('A username is needed')
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9_]{3,20}$/, 'A username has 3 to 20 characters from a–z, 0–9 and _');

/** An IANA name. The server, which has the zone database, checks that it exists. */
export const timezoneSchema = textLine('The time zone', 64);

const settingsSchema = z.object({
  username: usernameSchema,
  calorieGoal: wholeNumberBetween('The calorie goal', 500, 10_000, 'kcal'),
  proteinGoal: wholeNumberBetween('The protein goal', 0, 1000, 'g'),
  carbGoal: wholeNumberBetween('The carb goal', 0, 2000, 'g'),
  fatGoal: wholeNumberBetween('The fat goal', 0, 1000, 'g'),
  waterGoalMl: wholeNumberBetween('The water goal', 250, 10_000, 'ml'),
  weightUnit: weightUnitSchema,
  goalWeightKg: bodyWeightKgSchema.nullable(),
  timezone: timezoneSchema,
  pushToken: textLine('The push token', 200).nullable(),
  settingsAt: z
    .int()
    .min(0)
    .optional()
    .describe('When the settings last changed. A patch that has it applies only if it is newer.'),
});

export const userPatchSchema = settingsSchema.partial();
export type UserPatch = z.infer<typeof userPatchSchema>;

export const userSchema = settingsSchema.extend({
  id: z.string(),
  /** Null until onboarding sets it. */
  username: z.string().nullable(),
  /** Null if Google or Apple gave no verified one. */
  email: z.string().nullish(),
  createdAt: z.string(),
  totalXp: z.int(),
  level: z.int(),
  currentStreak: z.int(),
  bestStreak: z.int(),
  lastActiveDate: z.string().nullable(),
  lastRewardDate: z.string().nullable(),
  awardCounts: z
    .record(z.string(), z.int())
    .optional()
    .describe('How many awards of each source stand: what badges count.'),
});
export type User = z.infer<typeof userSchema>;

/** The patch that gives a player's settings back to a server that has lost them. */
export const settingsOf = ({ username, ...rest }: User): UserPatch =>
  userPatchSchema.parse({ ...rest, username: username ?? undefined });

export const userNowSchema = userSchema.extend({ serverTime: z.string() });

export const DEFAULT_GOALS = { calorieGoal: 2000, waterGoalMl: 2000 };

/** 20% protein, 50% carbs and 30% fat. */
export const defaultMacroGoals = (calorieGoal: number) => ({
  proteinGoal: Math.round((calorieGoal * 0.2) / 4),
  carbGoal: Math.round((calorieGoal * 0.5) / 4),
  fatGoal: Math.round((calorieGoal * 0.3) / 9),
});
