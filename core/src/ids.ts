import { z } from 'zod';

/** Records and writes are named by UUIDs made on the phone. */
export const idSchema = z.guid('An id must be a UUID');
