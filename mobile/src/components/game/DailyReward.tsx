import { canClaimReward, dailyRewardXp } from '@tracker/core/game/rewards';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useStreak } from '@/hooks/useStreak';
import { useToday } from '@/hooks/useToday';
import { useMe } from '@/store/session';
import { useClaim } from './useClaim';

export function DailyReward() {
  const isWaiting = canClaimReward(useToday(), useMe().lastRewardDate);
  const xp = dailyRewardXp(useStreak());
  const claim = useClaim('/rewards/daily/claim');
  return (
    <CardList>
      <ListRow
        icon="gift"
        hue="warn"
        title="Daily reward"
        detail={
          isWaiting ? `+${xp} XP. It grows with your streak.` : 'Claimed. Come back tomorrow.'
        }
        trailing={
          isWaiting ? (
            <Button
              compact
              look="wash"
              label="Claim"
              aria-label="Claim the daily reward"
              {...claim}
            />
          ) : (
            <Icon name="checkmark-circle" size={26} tone="good" />
          )
        }
      />
    </CardList>
  );
}
