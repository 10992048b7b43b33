import { settingsOf, type User } from '@tracker/core/account/user';

export const hasNewerSettings = (one: User, other: User) =>
  (one.settingsAt ?? 0) > (other.settingsAt ?? 0);

/** A late answer, or one from a restored server, must not take back what the player set since. */
export const keepingNewerSettings = (answered: User, held?: User): User =>
  held && hasNewerSettings(held, answered) ? withSettingsOf(answered, held) : answered;

/** The new account of a player whose last was lost, with the old settings as its newest. */
export const inheritingSettings = (heir: User, lost: User): User => ({
  ...withSettingsOf(heir, lost),
  username: heir.username ?? lost.username,
  settingsAt: (heir.settingsAt ?? 0) + 1,
});

const withSettingsOf = (user: User, other: User): User => ({
  ...user,
  ...settingsOf(other),
  username: other.username ?? user.username,
  timezone: user.timezone,
});
