import {
  ASK_AGAIN_DAYS,
  MOST_FRIENDS,
  NUDGE_GAP_HOURS,
  type FriendRequest,
  type Relation,
} from '@tracker/core/social/players';
import { formatDuration } from 'date-fns/formatDuration';
import { Refusal } from '../http/refusal';
import { localDayOf } from '../localDay';
import type { LockedPlayer } from '../sync/lockedPlayer';
import { pairOf, relationIn, tiesOf } from './pairs';
import { noSuchPlayer } from './players';
import { inboxGateway, withdrawNotices } from './push';

const NUDGE_GAP_MS = NUDGE_GAP_HOURS * 3_600_000;
const DAY_MS = 86_400_000;

const WHAT_CHANGED = {
  friends: 'You are friends now: the request was accepted.',
  incoming: 'This player has sent you a request meanwhile.',
  outgoing: 'Your request to this player is waiting.',
  none: 'That request is no longer open.',
};

const friendship = ({ db, user }: LockedPlayer, otherId: string) =>
  db.updateTable('friendships').where((row) => row.and(pairOf(user.id, otherId)));

/** The update locks the pair's row, so two players who act at once take turns. */
const lockFriendship = (player: LockedPlayer, otherId: string) =>
  friendship(player, otherId)
    .set((row) => ({ nudged_at: row.ref('nudged_at') }))
    .returningAll();

/** A button that was drawn before the other player acted must not do something else instead. */
function requireUnchanged(relation: keyof typeof WHAT_CHANGED, shown: Relation | undefined) {
  if (shown === undefined || shown === relation) return;
  throw new Refusal(409, 'relation_changed', WHAT_CHANGED[relation]);
}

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
export async function requestFriendship(
  player: LockedPlayer,
  { username, shown }: FriendRequest,
): Promise<Relation> {
  const { db, user, now } = player;
  if (user.username === null) throw new Refusal(409, 'no_username', 'Choose a username first');
  if (username === user.username) throw new Refusal(422, 'self', 'That is your own username');
  const other = await db
    .selectFrom('users')
    .select(['id', 'timezone'])
    .where('username', '=', username)
    .executeTakeFirstOrThrow(noSuchPlayer);
  const strangers = { requester_id: user.id, status: 'declined', nudged_at: 0 } as const;
  await db
    .insertInto('friendships')
    .values({ ...pairOf(user.id, other.id), ...strangers })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const tie = await lockFriendship(player, other.id).executeTakeFirstOrThrow();
  const relation = relationIn(tie, user.id);
  requireUnchanged(relation, shown);
  if (relation === 'friends' || relation === 'outgoing') {
    throw new Refusal(409, 'already_asked', WHAT_CHANGED[relation]);
  }
  await requireRoom(player);
  const notify = (title: string, deed: string) =>
    inboxGateway(db, now).send(other.id, {
      fromId: user.id,
      title,
      body: `${user.username} ${deed}`,
      payload: { screen: 'friends' },
    });

  if (relation === 'incoming') {
    await friendship(player, other.id).set({ status: 'accepted', changed_at: now }).execute();
    await withdrawNotices(db, user.id, other.id);
    await notify('New friend', 'accepted your request');
    return 'friends';
  }

  if (tie.barred_id === user.id && now < tie.barred_until) {
    const wait = formatDuration({ days: Math.ceil((tie.barred_until - now) / DAY_MS) });
    throw new Refusal(409, 'asked_too_soon', `You can ask ${username} again in ${wait}.`);
  }
  // By the receiver's day, since a sender could change zone at will.
  const isRepeat =
    tie.requester_id === user.id &&
    localDayOf(tie.asked_at, other.timezone) === localDayOf(now, other.timezone);
  await friendship(player, other.id)
    .set({ status: 'pending', requester_id: user.id, asked_at: now, changed_at: now })
    .execute();
  if (!isRepeat) await notify('Friend request', 'wants to be friends');
  return 'outgoing';
}

/** Declines, withdraws or removes. The row stays, for the limits on asking and nudging again. */
export async function endFriendship(player: LockedPlayer, otherId: string, shown?: Relation) {
  const { db, user, now } = player;
  const tie = await lockFriendship(player, otherId).executeTakeFirst();
  const relation = tie ? relationIn(tie, user.id) : 'none';
  if (relation === 'none') return;
  requireUnchanged(relation, shown);
  const bar = { barred_id: otherId, barred_until: now + ASK_AGAIN_DAYS * DAY_MS };
  await friendship(player, otherId)
    .set({ status: 'declined', changed_at: now, ...(relation !== 'outgoing' && bar) })
    .execute();
  await withdrawNotices(db, user.id, otherId);
}

export async function nudge(player: LockedPlayer, toId: string) {
  const { db, user, now } = player;
  const { nudged_at } = await lockFriendship(player, toId)
    .where('status', '=', 'accepted')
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
