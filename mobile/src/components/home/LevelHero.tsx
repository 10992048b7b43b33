import { formatCount, formatNumber } from '@tracker/core/format';
import { levelProgress } from '@tracker/core/game/levels';
import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useStreak } from '@/hooks/useStreak';
import { useMe } from '@/store/session';
import { withOpacity } from '@/theme/palettes';
import { floatingShadow, radius, space } from '@/theme/tokens';
import { themedStyles, usePalette } from '@/theme/usePalette';

export function LevelHero() {
  const styles = useStyles();
  const palette = usePalette();
  const { totalXp } = useMe();
  const streak = useStreak();
  const { level, earned, needed } = levelProgress(totalXp);
  return (
    <View style={styles.shadow}>
      <LinearGradient
        colors={[palette.solid, palette.heroEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.hero}
      >
        <View style={[styles.circle, styles.upper]} />
        <View style={[styles.circle, styles.lower]} />
        <Row spread wrap gap="xs">
          <Text variant="hero" tone="onSolid">
            Level {level}
          </Text>
          <Row
            accessible
            role="group"
            aria-label={`Streak: ${formatCount(streak, 'day')}`}
            gap="xs"
            style={styles.streak}
          >
            <Icon name="flame" size={16} color={streak ? palette.warnFill : palette.faint} />
            <Text variant="chip">{streak} day streak</Text>
          </Row>
        </Row>
        <Column gap="xs">
          <ProgressBar label="XP to the next level" value={earned} max={needed} hue="onSolid" />
          <Row spread wrap gap="xs">
            <Text variant="chip" tone="onSolid">
              {formatNumber(totalXp)} XP
            </Text>
            <Text variant="chip" tone="onSolid">
              {formatNumber(needed - earned)} to level {level + 1}
            </Text>
          </Row>
        </Column>
      </LinearGradient>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  shadow: { borderRadius: radius.sheet, boxShadow: floatingShadow(palette) },
  hero: {
    gap: space.sm,
    paddingHorizontal: 20,
    paddingVertical: space.lg,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  circle: {
    position: 'absolute',
    borderRadius: radius.round,
    backgroundColor: withOpacity('#FFFFFF', 0.12),
  },
  upper: { width: 130, height: 130, top: -66, right: -24 },
  lower: { width: 76, height: 76, bottom: -46, left: '38%' },
  streak: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.round,
    backgroundColor: palette.card,
  },
}));
