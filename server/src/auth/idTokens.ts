import { createHash } from 'node:crypto';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import {
  emailSchema,
  socialProviderSchema,
  type SocialProvider,
} from '@tracker/core/account/signIn';
import { textLine } from '@tracker/core/text';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import { sha256 } from './hash';

export interface Identity {
  provider: SocialProvider;
  subject: string;
  /** Null unless the provider has verified it. */
  email: string | null;
  /** The app that the token was made for. */
  clientId: string;
}

export const APPLE_ISSUER = 'https://appleid.apple.com';

const CLOCK_TOLERANCE_SECONDS = 60;

const claimsSchema = z.object({
  sub: textLine('sub', 255),
  exp: z.number(),
  email: emailSchema.nullable().catch(null),
  // Apple sends it as text.
  email_verified: z.literal([true, 'true']).optional().catch(undefined),
});

export const providerDown = (title: string) =>
  new Refusal(503, 'provider_down', `${title} cannot be reached. Try again later.`);

/** Verifies ID tokens, each once. A provider's keys are fetched when first needed. */
export function createIdTokenChecker({ db, settings, now, log }: Context) {
  const providers = {
    google: {
      title: 'Google',
      issuer: ['https://accounts.google.com', 'accounts.google.com'],
      audience: settings.GOOGLE_CLIENT_IDS,
      keys: createRemoteJWKSet(new URL(settings.GOOGLE_KEYS_URL)),
    },
    apple: {
      title: 'Apple',
      issuer: [APPLE_ISSUER],
      audience: settings.APPLE_CLIENT_IDS,
      keys: createRemoteJWKSet(new URL(settings.APPLE_KEYS_URL)),
    },
  };

  const configured = socialProviderSchema.options.filter((each) => providers[each].audience.length);

  async function check(
    provider: SocialProvider,
    idToken: string,
    nonce: string,
  ): Promise<Identity> {
    const { title, issuer, audience, keys } = providers[provider];
    if (!configured.includes(provider)) {
      throw new Refusal(400, 'provider_off', `This server has no sign-in with ${title}`);
    }
    const refused = new Refusal(400, 'bad_id_token', `${title} did not sign you in. Try again.`);
    const keyFor: JWTVerifyGetKey = (header, token) =>
      keys(header, token).catch((error: Error) => {
        if (error instanceof errors.JWKSNoMatchingKey) throw refused;
        if (error instanceof errors.JWKSMultipleMatchingKeys) throw refused;
        log(`${title}'s sign-in keys could not be fetched: ${error.message}`);
        throw providerDown(title);
      });

    const { payload } = await jwtVerify(idToken, keyFor, {
      issuer,
      audience,
      algorithms: ['RS256'],
      currentDate: new Date(now()),
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    }).catch((error: unknown) => {
      throw error instanceof Refusal ? error : refused;
    });
    // The token holds only the nonce's hash, so a token that leaks is no use without the nonce.
    const isForThisApp = payload.nonce === createHash('sha256').update(nonce).digest('hex');
    const { data: claims } = claimsSchema.safeParse(payload);
    if (!claims || !isForThisApp) throw refused;

    // Without its signature, which can be spelled in more than one way.
    const token_hash = sha256(idToken.slice(0, idToken.lastIndexOf('.')));
    await db
      .insertInto('used_id_tokens')
      .values({
        token_hash,
        expires_at: Math.ceil(claims.exp + 2 * CLOCK_TOLERANCE_SECONDS) * 1000,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => refused);
    const email = claims.email_verified ? claims.email : null;
    return { provider, subject: claims.sub, email, clientId: String(payload.aud) };
  }

  return { configured, check };
}
