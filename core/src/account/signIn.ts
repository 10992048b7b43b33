import { z } from 'zod';

const EMAIL_HELP = 'Enter an email address, like you@example.com';

export const emailSchema = z
  .string(EMAIL_HELP)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_HELP)
  .regex(z.regexes.html5Email, EMAIL_HELP)
  .regex(/@.+\./, EMAIL_HELP);

export const codeRequestSchema = z.object({ email: emailSchema });

const CODE_HELP = 'The code has 6 digits';

export const codeCheckSchema = codeRequestSchema.extend({
  // People paste codes with the spaces that mail apps put around and inside them.
  code: z
    .string(CODE_HELP)
    .overwrite((code) => code.replace(/\s/g, ''))
    .regex(/^\d{6}$/, CODE_HELP),
});

export const socialProviderSchema = z.enum(['google', 'apple']);
export type SocialProvider = z.infer<typeof socialProviderSchema>;

export const socialSignInSchema = z.object({
  provider: socialProviderSchema,
  idToken: z.string().max(8192),
  nonce: z.string().min(1).max(256),
  /** Apple's. It buys the token that has to be revoked when the account is deleted. */
  authorizationCode: z.string().max(1024).optional(),
});

export const signInOptionsSchema = z.object({
  codeDelivery: z.enum(['mail', 'terminal']),
  providers: z.array(socialProviderSchema),
});
export type SignInOptions = z.infer<typeof signInOptionsSchema>;

export const sessionSchema = z.object({ token: z.string() });
export type Session = z.infer<typeof sessionSchema>;

export const signOutSchema = z.object({ everywhere: z.boolean().optional() });

/** A 401: the player deleted this account, so nothing of it is to be kept. */
export const ACCOUNT_DELETED = 'account_deleted';
/** A 401: the server has no such account and nobody deleted it, so a restore lost it. */
export const ACCOUNT_LOST = 'account_lost';
/** A 503: the server is up and searches foods, but cannot reach its accounts database. */
export const ACCOUNTS_DOWN = 'accounts_down';
