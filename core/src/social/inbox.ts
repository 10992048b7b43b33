import { z } from 'zod';
import { idSchema } from '../ids';

export const MOST_INBOX_ITEMS = 50;

/** What a tap on a notification opens. `id` names the player or the habit. */
export const pushPayloadSchema = z.object({
  screen: z.enum(['player', 'friends', 'food', 'water', 'habit', 'home']),
  id: idSchema.optional(),
});

const inboxItemSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  payload: pushPayloadSchema,
  at: z.string(),
});
export type InboxItem = z.infer<typeof inboxItemSchema>;

/** Oldest first. An item stays until it is marked as seen, so a lost answer loses nothing. */
export const inboxSchema = z.object({ items: z.array(inboxItemSchema) });

export const inboxSeenSchema = z.object({ ids: z.array(idSchema).min(1).max(MOST_INBOX_ITEMS) });
