import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { userNowSchema, userPatchSchema, userSchema } from '@tracker/core/account/user';
import { notSignedIn } from '../auth/sessions';
import type { Context } from '../context';
import { isUniqueViolation } from '../db/faults';
import { NO_CONTENT } from '../http/answers';
import { Refusal } from '../http/refusal';
import { changePlayer } from '../sync/changePlayer';
import type { Upkeep } from '../upkeep/upkeep';
import { closeAccount } from './deletion';
import { patchSettings } from './patchSettings';
import { describeUser } from './users';

export const accountRoutes: FastifyPluginAsyncZod<{ context: Context; upkeep: Upkeep }> = async (
  app,
  { context, upkeep },
) => {
  const { db, now } = context;

  app.get(
    '/me',
    { schema: { summary: 'The signed-in player', response: { 200: userNowSchema } } },
    async ({ userId }) => {
      const user = await db
        .selectFrom('users')
        .selectAll()
        .where('id', '=', userId)
        .executeTakeFirstOrThrow(notSignedIn);
      return { ...describeUser(user, now()), serverTime: new Date(now()).toISOString() };
    },
  );

  app.patch(
    '/me',
    {
      schema: {
        summary: 'Change the username, goals or units',
        body: userPatchSchema,
        response: { 200: userSchema },
      },
    },
    async ({ userId, body }) => {
      try {
        const user = await changePlayer(context, userId, async (player) => {
          await patchSettings(player, body);
          return player.user;
        });
        return describeUser(user, now());
      } catch (error) {
        if (!isUniqueViolation(error)) throw error;
        throw new Refusal(409, 'username_taken', 'That username is taken. Try another.');
      }
    },
  );

  app.delete(
    '/me',
    { schema: { summary: 'Delete the account and all of its data', response: NO_CONTENT } },
    async ({ userId }, reply) => {
      await closeAccount(context, userId);
      await upkeep.finishDeletion(userId);
      return reply.code(204).send();
    },
  );
};
