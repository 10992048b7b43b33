import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

const list = (fallback: string) =>
  z
    .string()
    .default(fallback)
    .transform((text) =>
      text
        .split(',')
        .map((item) => item.trim())
        .filter((item) => item !== '' && item !== 'none'),
    );

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an https:// URL' });

// Where a variable cannot hold line breaks, people write them as \n.
const privateKey = z.string().transform((text, { issues }) => {
  try {
    return createPrivateKey(text.replaceAll('\\n', '\n'));
  } catch {
    issues.push({ code: 'custom', input: '', message: 'must be the text of a .p8 file' });
    return z.NEVER;
  }
});

const PORT_HELP = 'must be a number from 0 to 65535';

const environmentSchema = z
  .object({
    NODE_ENV: z.string().optional(),
    PORT: z.coerce
      .number(PORT_HELP)
      .int(PORT_HELP)
      .min(0, PORT_HELP)
      .max(65_535, PORT_HELP)
      .default(3000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string(),
    WEB_DIR: z.string().optional(),
    DATABASE_URL: z
      .string()
      .regex(/^(:memory:$|postgres(ql)?:\/\/)/, 'must be a postgres:// URL or :memory:')
      .optional(),
    SMTP_URL: z
      .string()
      .regex(/^smtps?:\/\//, 'must be an smtp:// or smtps:// URL')
      .optional(),
    MAIL_FROM: z.string().default('Health Tracker <no-reply@localhost>'),
    FOOD_SOURCES: list('usda,cofid,menustat'),
    PLACE_SOURCES: list(''),
    GOOGLE_CLIENT_IDS: list(''),
    APPLE_CLIENT_IDS: list(''),
    GOOGLE_KEYS_URL: webAddress.default('https://www.googleapis.com/oauth2/v3/certs'),
    APPLE_KEYS_URL: webAddress.default('https://appleid.apple.com/auth/keys'),
    APPLE_TEAM_ID: z.string().optional(),
    APPLE_KEY_ID: z.string().optional(),
    APPLE_PRIVATE_KEY: privateKey.optional(),
    APPLE_AUTH_URL: webAddress.default('https://appleid.apple.com/auth'),
    TRUST_PROXY: list(''),
    RATE_LIMITS: z.enum(['on', 'off'], 'must be on or off').default('on'),
  })
  .refine(({ NODE_ENV, SMTP_URL }) => NODE_ENV !== 'production' || SMTP_URL !== undefined, {
    path: ['SMTP_URL'],
    error: 'must be set in production, or sign-in codes would be printed to the log',
  })
  .refine((given) => !given.APPLE_PRIVATE_KEY || (given.APPLE_TEAM_ID && given.APPLE_KEY_ID), {
    path: ['APPLE_PRIVATE_KEY'],
    error: 'needs APPLE_TEAM_ID and APPLE_KEY_ID',
  });

export type Settings = z.infer<typeof environmentSchema>;

/** An empty variable counts as unset. */
export function readSettings(...environments: Record<string, string | undefined>[]): Settings {
  const given = environments.flatMap((each) => Object.entries(each)).filter(([, value]) => value);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (data) return data;
  throw new Error(error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join('\n'));
}
