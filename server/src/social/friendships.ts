import { MOST_FRIENDS, NUDGE_GAP_HOURS, type Relation } from '@tracker/core/social/players';
import { formatDuration } from 'date-fns/formatDuration';
import { Refusal } from '../http/refusal';
import type { LockedPlayer } from '../sync/lockedPlayer';
import { pairOf, tiesOf } from './pairs';
import { noSuchPlayer } from './players';
import { inboxGateway } from './push';

const NUDGE_GAP_MS = NUDGE_GAP_HOURS * 3_600_000;

const friendship = ({ db, user }: LockedPlayer, otherId: string) =>
  db.updateTable('friendships').where((row) => row.and(pairOf(user.id, otherId)));

async function requireRoom({ db, user }: LockedPlayer) {
  const { count } = await db
    .selectFrom(tiesOf(db, user.id))
    .select((ties) => ties.fn.countAll<number>().as('count'))
    // Requests from others take no room, so nobody can fill a player's list for them.
    .where((tie) => tie('status', '=', 'accepted').or('requester_id', '=', user.id))
    .executeTakeFirstOrThrow();
  if (count < MOST_FRIENDS) return;
  throw new Refusal(
    409,
    'too_many_friends',
    `You can have up to ${MOST_FRIENDS} friends and sent requests`,
  );
}

/** Asking someone who has asked the player accepts. */
export async function requestFriendship(player: LockedPlayer, username: string): Promise<Relation> {
  const { db, user, now } = player;
  if (user.username === null) throw new Refusal(409, 'no_username', 'Choose a username first');
  if (username === user.username) throw new Refusal(422, 'self', 'That is your own username');
  const other = await db
    .selectFrom('users')
    .select('id')
    .where('username', '=', username)
    .executeTakeFirstOrThrow(noSuchPlayer);
  await requireRoom(player);

  const request = { requester_id: user.id, status: 'pending' as const };
  const asked = await db
    .insertInto('friendships')
    .values({ ...pairOf(user.id, other.id), ...request, nudged_at: 0 })
    .onConflict((conflict) =>
      conflict
        .columns(['low_id', 'high_id'])
        .doUpdateSet(request)
        .where('friendships.status', '=', 'declined'),
    )
    .returning('status')
    .executeTakeFirst();
  if (!asked) {
    await friendship(player, other.id)
      .set({ status: 'accepted' })
      .where('status', '=', 'pending')
      .where('requester_id', '=', other.id)
      .returning('status')
      .executeTakeFirstOrThrow(
        () =>
          new Refusal(409, 'already_asked', 'You are friends already, or your request is waiting'),
      );
  }
  await inboxGateway(db, now).send(other.id, {
    fromId: user.id,
    title: asked ? 'Friend request' : 'New friend',
    body: `${user.username} ${asked ? 'wants to be friends' : 'accepted your request'}`,
    payload: { screen: 'friends' },
  });
  return asked ? 'outgoing' : 'friends';
}

/** Declines, withdraws or removes. The row stays, so asking again does not reset the nudge limit. */
export const endFriendship = (player: LockedPlayer, otherId: string) =>
  friendship(player, otherId).set({ status: 'declined' }).execute();

export async function nudge(player: LockedPlayer, toId: string) {
  const { db, user, now } = player;
  // The update locks the row, so two friends who nudge at once take turns.
  const { nudged_at } = await friendship(player, toId)
    .set({ status: 'accepted' })
    .where('status', '=', 'accepted')
    .returning('nudged_at')
    .executeTakeFirstOrThrow(() => new Refusal(403, 'not_friends', 'You can only nudge friends'));
  const minutes = Math.ceil((nudged_at + NUDGE_GAP_MS - now) / 60_000);
  if (minutes > 0) {
    const wait = formatDuration({ hours: Math.floor(minutes / 60), minutes: minutes % 60 });
    throw new Refusal(409, 'already_nudged', `Already nudged. Try again in ${wait}.`);
  }
  await friendship(player, toId).set({ nudged_at: now }).execute();
  await inboxGateway(db, now).send(toId, {
    fromId: user.id,
    title: `${user.username} nudged you`,
    body: 'Log something today and keep your streak going.',
    payload: { screen: 'player', id: user.id },
  });
}
