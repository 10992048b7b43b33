import { CardList } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';

/** What the app is for, told to someone who has not signed in yet. */
export function Pitch() {
  return (
    <CardList>
      <ListRow
        icon="barcode-outline"
        hue="good"
        title="Log food in seconds"
        detail="Search for it or scan its barcode"
      />
      <ListRow
        icon="flame"
        hue="warn"
        title="Earn XP and keep a streak"
        detail="Meals, workouts, water and habits count"
      />
      <ListRow icon="people" title="Cheer friends on" detail="Share levels, never food or weight" />
    </CardList>
  );
}
