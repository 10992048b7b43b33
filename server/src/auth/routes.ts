import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import {
  codeCheckSchema,
  codeRequestSchema,
  sessionSchema,
  signInOptionsSchema,
  socialSignInSchema,
} from '@tracker/core/account/signIn';
import { userIdForEmail } from '../account/users';
import type { Context } from '../context';
import { NO_CONTENT } from '../http/answers';
import { issueCode, redeemCode } from './codes';
import { userIdForIdentity } from './identities';
import { createIdTokenChecker } from './idTokens';
import { createCodeSender } from './mail';
import { countCodeSend } from './sendLimits';
import { closeSession, openSession } from './sessions';

export const authRoutes: FastifyPluginAsyncZod<Context> = async (app, context) => {
  const sendCode = createCodeSender(context);
  const idTokens = createIdTokenChecker(context);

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
      await countCodeSend(context, email, ip);
      await sendCode(email, await issueCode(context, email));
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
    async ({ body: { provider, idToken, nonce } }) => {
      const identity = await idTokens.check(provider, idToken, nonce);
      return openSession(context, await userIdForIdentity(context, identity));
    },
  );

  app.post(
    '/auth/signout',
    { schema: { summary: 'Revoke the token', response: NO_CONTENT } },
    async (request, reply) => {
      await closeSession(context, request);
      return reply.code(204).send();
    },
  );
};
