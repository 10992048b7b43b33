import { z } from 'zod';

export const FEED_PAGE_SIZE = 30;

const event = <Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
  z.object({ type: z.literal(type), payload: z.object(shape) });

const feedEventSchema = z.discriminatedUnion('type', [
  event('levelUp', { level: z.int() }),
  event('streak', { days: z.int() }),
  event('badge', { achievementId: z.string(), tier: z.int() }),
  event('pr', { exerciseId: z.string() }),
  event('checkIn', { placeName: z.string() }),
]);
export type FeedEvent = z.infer<typeof feedEventSchema>;

const feedItemSchema = z
  .object({ id: z.string(), userId: z.string(), username: z.string(), at: z.string() })
  .and(feedEventSchema);
export type FeedItem = z.infer<typeof feedItemSchema>;

export const feedQuerySchema = z.object({
  after: z
    .string()
    .regex(/^\d{1,15}_[\w-]{1,40}$/, 'after must be the next of an earlier page')
    .optional(),
});

export const feedPageSchema = z.object({
  items: z.array(feedItemSchema),
  next: z.string().nullable().describe('Pass it as `after` for the next page.'),
});
export type FeedPage = z.infer<typeof feedPageSchema>;
