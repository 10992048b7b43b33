import { z } from 'zod';

export const problemSchema = z.object({ code: z.string(), message: z.string() });
export type Problem = z.infer<typeof problemSchema>;

/** The body of every 4xx and 5xx answer. */
export const errorAnswerSchema = z.object({ error: problemSchema });
