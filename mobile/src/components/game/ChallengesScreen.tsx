import { BADGE_TIERS } from '@tracker/core/game/badges';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useStreak } from '@/hooks/useStreak';
import { useRecordList } from '@/store/records';
import { useMe } from '@/store/session';
import { BadgeGrid } from './BadgeGrid';
import { ChallengeList } from './ChallengeList';
import { useChallenges } from './useChallenges';

export function ChallengesScreen() {
  const challenges = useChallenges();
  const earned = useRecordList('userAchievement');
  const scores = { ...useMe().awardCounts, streak: useStreak() };
  return (
    <Screen title="Challenges">
      <SectionHeading overline="New at midnight" title="Daily" />
      <ChallengeList challenges={challenges.filter(({ period }) => period === 'daily')} />
      <SectionHeading overline="New on Monday" title="Weekly" />
      <ChallengeList challenges={challenges.filter(({ period }) => period === 'weekly')} />
      <SectionHeading
        overline={`${earned.length} of ${BADGE_TIERS.length} earned`}
        title="Badges"
      />
      <BadgeGrid earned={earned} scores={scores} />
    </Screen>
  );
}
