import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import {
  codeCheckSchema,
  codeRequestSchema,
  sessionSchema,
  signInOptionsSchema,
  signOutSchema,
  socialSignInSchema,
} from '@tracker/core/account/signIn';
import { userIdForEmail } from '../account/users';
import type { Context } from '../context';
import { NO_CONTENT } from '../http/answers';
import { fetchAppleGrant, keepAppleGrant } from './appleGrants';
import { issueCode, redeemCode } from './codes';
import { userIdForIdentity } from './identities';
import { createIdTokenChecker } from './idTokens';
import { createCodeSender } from './mail';
import { withinSendLimits } from './sendLimits';
import { openSession, signOut } from './sessions';

export const authRoutes: FastifyPluginAsyncZod<Context> = async (app, context) => {
  const sendCode = createCodeSender(context);
  const idTokens = createIdTokenChecker(context);
  if (idTokens.configured.includes('apple') && !context.settings.APPLE_PRIVATE_KEY) {
    context.log(
      'Set APPLE_PRIVATE_KEY: without it, deleting an account cannot revoke its Apple token',
    );
  }

  app.get(
    '/auth/options',
    {
      config: { public: true },
      schema: { summary: 'The ways to sign in', response: { 200: signInOptionsSchema } },
    },
    async () => ({
      codeDelivery: context.settings.SMTP_URL ? ('mail' as const) : ('terminal' as const),
      providers: idTokens.configured,
    }),
  );

  app.post(
    '/auth/email/request',
    {
      config: { public: true },
      schema: { summary: 'Send a sign-in code', body: codeRequestSchema, response: NO_CONTENT },
    },
    async ({ body: { email }, ip }, reply) => {
      await withinSendLimits(context, { email, ip }, () => issueCode(context, email, sendCode));
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/email/verify',
    {
      config: { public: true },
      schema: {
        summary: 'Trade a code for a token, making the account if it is new',
        body: codeCheckSchema,
        response: { 200: sessionSchema },
      },
    },
    async ({ body: { email, code } }) => {
      await redeemCode(context, email, code);
      return openSession(context, await userIdForEmail(context, email));
    },
  );

  app.post(
    '/auth/social',
    {
      config: { public: true },
      schema: {
        summary: 'Trade a Google or Apple ID token for a token, making the account if it is new',
        body: socialSignInSchema,
        response: { 200: sessionSchema },
      },
    },
    async ({ body: { provider, idToken, nonce, authorizationCode } }) => {
      const identity = await idTokens.check(provider, idToken, nonce);
      const grant = await fetchAppleGrant(context, identity, authorizationCode);
      const userId = await userIdForIdentity(context, identity);
      if (grant) await keepAppleGrant(context, userId, grant);
      return openSession(context, userId);
    },
  );

  app.post(
    '/auth/signout',
    {
      schema: {
        summary: "End this sign-in, or all of the player's",
        body: signOutSchema.nullish(),
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await signOut(context, request, request.body?.everywhere);
      return reply.code(204).send();
    },
  );
};
