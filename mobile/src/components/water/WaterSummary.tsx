import { formatNumber, formatQuantity } from '@tracker/core/format';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useToday } from '@/hooks/useToday';
import { remove } from '@/store/records';
import { offerUndo } from '@/store/undo';
import { logWater, useWaterOn } from '@/store/water';
import { WaterRing } from './WaterRing';

async function addGlass() {
  offerUndo('250 ml of water added', [remove('waterEntry', await logWater(250))]);
}

export function WaterSummary() {
  const { drunk, goal } = useWaterOn(useToday());
  return (
    <CardList>
      <ListRow
        leading={<WaterRing drunk={drunk} goal={goal} size={52} />}
        title="Water"
        detail={`${formatNumber(drunk)} / ${formatQuantity(goal, 'ml')}`}
        aria-label={`Water, ${formatNumber(drunk)} of ${formatQuantity(goal, 'ml')}`}
        onPress={() => router.push('/water')}
        trailing={
          <Button
            compact
            look="wash"
            label="+250"
            aria-label="Add 250 ml of water"
            repeatable
            onPress={addGlass}
          />
        }
      />
    </CardList>
  );
}
