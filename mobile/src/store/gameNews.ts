import { badgeName } from '@tracker/core/game/badges';
import { STREAK_MILESTONES } from '@tracker/core/game/rewards';
import { WAITS_MS } from '@tracker/core/waits';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { haptics } from '@/lib/haptics';
import type { DeviceState } from '@/lib/sync/state';
import { device } from './device';

/** What the player has just achieved: a level, a streak milestone or a badge. */
export const useGameNews = create<{ lines: string[] }>(() => ({ lines: [] }));

let badgesBefore: string[] = [];
let timer: ReturnType<typeof setTimeout> | undefined;

function newsIn({ me, records }: DeviceState, { me: before, hasPulled }: DeviceState) {
  const badges = [...(records.userAchievement?.values() ?? [])].flatMap(
    (badge) => badgeName(badge) ?? [],
  );
  const earned = badges.filter((name) => !badgesBefore.includes(name));
  badgesBefore = badges;
  // What a launch or a first pull brings is not new.
  if (!me || me.id !== before?.id || !hasPulled) return [];
  const days = me.currentStreak;
  return [
    me.level > before.level && `Level up! You reached level ${me.level}`,
    days > before.currentStreak && STREAK_MILESTONES.includes(days) && `${days}-day streak!`,
    ...earned.map((name) => `New badge: ${name}`),
  ].filter((line) => line !== false);
}

device.store.subscribe((now, before) => {
  const news = newsIn(now, before);
  if (news.length === 0) return;
  haptics.success();
  AccessibilityInfo.announceForAccessibility(news.join('\n'));
  useGameNews.setState(({ lines }) => ({ lines: [...new Set([...lines, ...news])] }));
  clearTimeout(timer);
  timer = setTimeout(() => useGameNews.setState({ lines: [] }), WAITS_MS.gameNews);
});
