import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { feedPageSchema, feedQuerySchema } from '@tracker/core/social/feed';
import { inboxSchema, inboxSeenSchema } from '@tracker/core/social/inbox';
import { leaderboardQuerySchema, leaderboardSchema } from '@tracker/core/social/leaderboard';
import {
  friendRequestSchema,
  nudgeSchema,
  playerListSchema,
  playerParamsSchema,
  playerSearchSchema,
  profileSchema,
  relationSchema,
  shownRelationSchema,
} from '@tracker/core/social/players';
import type { Context } from '../context';
import { NO_CONTENT } from '../http/answers';
import { changePlayer } from '../sync/changePlayer';
import { readFeed } from './feed';
import { endFriendship, nudge, requestFriendship } from './friendships';
import { readLeaderboard } from './leaderboard';
import { listFriends, readProfile, searchPlayers } from './players';
import { markSeen, readInbox } from './push';

export const socialRoutes: FastifyPluginAsyncZod<Context> = async (app, context) => {
  const { db } = context;

  app.get(
    '/players',
    {
      schema: {
        summary: 'Players whose username starts with q',
        querystring: playerSearchSchema,
        response: { 200: playerListSchema },
      },
    },
    async ({ userId, query }) => ({ players: await searchPlayers(context, userId, query.q) }),
  );

  app.get(
    '/players/:id',
    {
      schema: {
        summary: "A player's public profile",
        params: playerParamsSchema,
        response: { 200: profileSchema },
      },
    },
    ({ userId, params }) => readProfile(context, userId, params.id),
  );

  app.get(
    '/friends',
    { schema: { summary: 'Friends and open requests', response: { 200: playerListSchema } } },
    async ({ userId }) => ({ players: await listFriends(context, userId) }),
  );

  app.post(
    '/friends/requests',
    {
      schema: {
        summary: 'Ask to be friends, or accept someone who has asked',
        body: friendRequestSchema,
        response: { 200: z.object({ relation: relationSchema }) },
      },
    },
    async ({ userId, body }) => ({
      relation: await changePlayer(context, userId, (player) => requestFriendship(player, body)),
    }),
  );

  app.delete(
    '/friends/:id',
    {
      schema: {
        summary: "Decline a player's request, withdraw one, or remove a friend",
        params: playerParamsSchema,
        querystring: shownRelationSchema,
        response: NO_CONTENT,
      },
    },
    async ({ userId, params, query }, reply) => {
      await changePlayer(context, userId, (player) =>
        endFriendship(player, params.id, query.shown),
      );
      return reply.code(204).send();
    },
  );

  app.post(
    '/nudges',
    { schema: { summary: 'Nudge a friend', body: nudgeSchema, response: NO_CONTENT } },
    async ({ userId, body }, reply) => {
      await changePlayer(context, userId, (player) => nudge(player, body.toId));
      return reply.code(204).send();
    },
  );

  app.get(
    '/inbox',
    {
      schema: {
        summary: 'Notifications that the player has not seen',
        response: { 200: inboxSchema },
      },
    },
    async ({ userId }) => ({ items: await readInbox(db, userId) }),
  );

  app.post(
    '/inbox/seen',
    {
      schema: {
        summary: 'Mark notifications as seen',
        body: inboxSeenSchema,
        response: NO_CONTENT,
      },
    },
    async ({ userId, body }, reply) => {
      await markSeen(db, userId, body.ids);
      return reply.code(204).send();
    },
  );

  app.get(
    '/feed',
    {
      schema: {
        summary: "Friends' events, newest first",
        querystring: feedQuerySchema,
        response: { 200: feedPageSchema },
      },
    },
    ({ userId, query }) => readFeed(db, userId, query.after),
  );

  app.get(
    '/leaderboard',
    {
      schema: {
        summary: "A page of a leaderboard, and the player's own rank",
        querystring: leaderboardQuerySchema,
        response: { 200: leaderboardSchema },
      },
    },
    ({ userId, query }) => readLeaderboard(context, userId, query),
  );
};
