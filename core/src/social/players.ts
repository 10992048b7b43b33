import { z } from 'zod';
import { usernameSchema } from '../account/user';
import { idSchema } from '../ids';

export const NUDGE_GAP_HOURS = 12;
export const MOST_FRIENDS = 500;
/** How long a player who was declined or removed must wait to ask again. */
export const ASK_AGAIN_DAYS = 30;

/** `incoming` has asked the player, and `outgoing` was asked by the player. */
export const relationSchema = z.enum(['self', 'none', 'incoming', 'outgoing', 'friends']);
export type Relation = z.infer<typeof relationSchema>;

/** With badges and feed items, all that one player ever sees of another. */
const publicPlayerSchema = z.object({
  id: z.string(),
  username: z.string(),
  level: z.int(),
  totalXp: z.int(),
  currentStreak: z.int(),
  relation: relationSchema,
});
export type PublicPlayer = z.infer<typeof publicPlayerSchema>;

export const profileSchema = publicPlayerSchema.extend({
  badges: z.array(z.object({ achievementId: z.string(), tier: z.int() })),
});
export type Profile = z.infer<typeof profileSchema>;

export const playerSearchSchema = z.object({
  q: z
    .string('Say whom to search for in q')
    .trim()
    .toLowerCase()
    .overwrite((text) => text.replace(/^@/, ''))
    .regex(/^[a-z0-9_]{1,20}$/, 'A username has up to 20 characters from a–z, 0–9 and _'),
});

export const playerListSchema = z.object({ players: z.array(publicPlayerSchema) });
export type PlayerList = z.infer<typeof playerListSchema>;

export const playerParamsSchema = z.object({ id: idSchema });
export const shownRelationSchema = z.object({
  shown: relationSchema
    .optional()
    .describe('The relation that the player saw. If it has changed since, nothing is done.'),
});
export const friendRequestSchema = shownRelationSchema.extend({ username: usernameSchema });
export type FriendRequest = z.infer<typeof friendRequestSchema>;
export const nudgeSchema = z.object({ toId: idSchema });
