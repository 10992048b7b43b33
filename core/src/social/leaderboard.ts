import { z } from 'zod';

export const LEADERBOARD_PAGE_SIZE = 50;
export const LAST_LEADERBOARD_PAGE = 100;

export const leaderboardQuerySchema = z.object({
  period: z.enum(['week', 'all'], 'period must be week or all').default('week'),
  scope: z.enum(['global', 'friends'], 'scope must be global or friends').default('global'),
  page: z.coerce.number().int().min(1).max(LAST_LEADERBOARD_PAGE).default(1),
});
export type LeaderboardQuery = z.infer<typeof leaderboardQuerySchema>;

const standingSchema = z.object({
  rank: z.int(),
  id: z.string(),
  username: z.string().nullable(),
  level: z.int(),
  xp: z.int(),
});
export type Standing = z.infer<typeof standingSchema>;

export const leaderboardSchema = z.object({
  rows: z.array(standingSchema),
  me: standingSchema,
  more: z.boolean(),
});
export type Leaderboard = z.infer<typeof leaderboardSchema>;
