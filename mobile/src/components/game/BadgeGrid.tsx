import { formatNumber } from '@tracker/core/format';
import { BADGES, BADGE_TIERS, type BadgeId } from '@tracker/core/game/badges';
import { View } from 'react-native';
import { Icon, IconSquare } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/theme/icons';
import { radius, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';

const ICONS: Record<BadgeId, IconName> = {
  streak: 'flame',
  food: 'restaurant',
  water: 'water',
  habit: 'checkmark-done',
  workout: 'barbell',
  personalRecord: 'trophy',
  checkIn: 'compass',
};

interface BadgeGridProps {
  earned: readonly { achievementId: string; tier: number }[];
  withLocked?: boolean;
}

export function BadgeGrid({ earned, withLocked }: BadgeGridProps) {
  const styles = useStyles();
  return (
    <Row wrap gap="none" align="stretch" style={styles.grid}>
      {BADGE_TIERS.map(({ achievementId: id, tier, tierName, threshold }) => {
        const isEarned = earned.some((badge) => badge.achievementId === id && badge.tier === tier);
        if (!isEarned && !withLocked) return null;
        const name = `${tierName} ${BADGES[id].name}`;
        const needs = `${formatNumber(threshold)} ${BADGES[id].counts}`;
        return (
          <View key={name} style={styles.cell}>
            <View
              accessible
              role="img"
              aria-label={`${name}, ${needs}, ${isEarned ? 'earned' : 'locked'}`}
              style={[styles.badge, isEarned && styles.earned]}
            >
              <View style={!isEarned && styles.dimmed}>
                <IconSquare name={ICONS[id]} />
              </View>
              <Text variant="label" tone={isEarned ? 'text' : 'muted'} center>
                {name}
              </Text>
              <Text variant="note" tone="muted" center style={styles.needs}>
                {needs}
              </Text>
              <Icon
                name={isEarned ? 'checkmark-circle' : 'lock-closed-outline'}
                size={16}
                tone={isEarned ? 'good' : 'faint'}
              />
            </View>
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  grid: { margin: -space.xs },
  cell: { width: '33.33%', padding: space.xs },
  badge: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: palette.outline,
    backgroundColor: palette.inset,
  },
  earned: { borderColor: palette.solid, backgroundColor: palette.card },
  dimmed: { opacity: 0.4 },
  needs: { flexGrow: 1 },
}));
