import type { DiaryMeal } from '@tracker/core/food/entries';
import { foodKey } from '@tracker/core/food/eatenFoods';
import { kcalOf } from '@tracker/core/food/nutrients';
import { formatCount } from '@tracker/core/format';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useEntries } from '@/store/diary';
import { radius } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';

interface AddedMarkProps extends DiaryMeal {
  /** The food's key. */
  food: string;
  /** Tells apart rows of one food in different amounts. */
  kcal?: number;
  since: number;
}

/** Says that a food went into this meal during this visit to the search. */
export function AddedMark({ food, kcal, date, meal, since }: AddedMarkProps) {
  const styles = useStyles();
  const times = useEntries(
    date,
    (entry) =>
      entry.meal === meal &&
      foodKey(entry) === food &&
      (kcal === undefined || kcalOf(entry) === kcal) &&
      Date.parse(entry.createdAt) >= since,
  ).length;
  if (times === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={`Added ${formatCount(times, 'time')}`}
      style={styles.badge}
    >
      {times === 1 ? (
        <Icon name="checkmark" size={14} tone="onSolid" />
      ) : (
        <Text variant="label" tone="onSolid" maxFontSizeMultiplier={1.2}>
          {times}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  // Over the corner of +, so that no row changes height under a finger that is about to tap again.
  badge: {
    position: 'absolute',
    top: '50%',
    marginTop: -28,
    right: 42,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.good,
    pointerEvents: 'none',
  },
}));
