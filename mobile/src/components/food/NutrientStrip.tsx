import type { Nutrients } from '@tracker/core/food/food';
import { NUTRIENT_KEYS, type NutrientKey } from '@tracker/core/food/nutrients';
import { formatNumber, UNKNOWN } from '@tracker/core/format';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useIsCramped } from '@/hooks/useIsCramped';
import { NUTRIENT_NAMES, unitOfNutrient } from '@/lib/nutrientText';
import { space } from '@/theme/tokens';

type Figures = Nutrients & { partial?: NutrientKey[] };

/** A total that lacks some foods' figures ends in "+": it is at least that much. */
export const nutrientFigure = (figures: Figures | undefined, key: NutrientKey) =>
  formatNumber(figures?.[key]) + (figures?.partial?.includes(key) ? '+' : '');

interface NutrientStripProps {
  figures: Figures | undefined;
  only?: readonly NutrientKey[];
  /** Three to a line in larger type, in place of as many as fit. */
  roomy?: boolean;
}

export function NutrientStrip({ figures, only = NUTRIENT_KEYS, roomy }: NutrientStripProps) {
  const share = useIsCramped() ? styles.half : styles.third;
  return (
    <View style={styles.strip}>
      {only.map((key) => {
        const figure = nutrientFigure(figures, key);
        return (
          <Text key={key} variant="label" tone="muted" style={roomy && share}>
            {`${NUTRIENT_NAMES[key]}\n`}
            <Text variant={roomy ? 'subheading' : 'label'}>
              {figure === UNKNOWN ? figure : `${figure} ${unitOfNutrient(key)}`}
            </Text>
          </Text>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.sm },
  half: { flexGrow: 1, flexBasis: '45%' },
  third: { flexGrow: 1, flexBasis: '30%' },
});
