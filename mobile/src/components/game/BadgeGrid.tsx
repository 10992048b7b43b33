import { formatNumber } from '@tracker/core/format';
import { BADGES, BADGE_TIERS, type BadgeId, type BadgeScores } from '@tracker/core/game/badges';
import { useWindowDimensions, View } from 'react-native';
import { Icon, IconSquare } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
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
  /** The player's own counts. With them locked tiers show too, the next one with its progress. */
  scores?: BadgeScores;
}

export function BadgeGrid({ earned, scores }: BadgeGridProps) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  // With large text, a third of the screen is narrower than a badge's name.
  const share = width / fontScale < 250 ? '50%' : '33.33%';
  const has = (id: BadgeId, tier: number) =>
    earned.some((badge) => badge.achievementId === id && badge.tier === tier);
  return (
    <Row wrap gap="none" align="stretch" style={styles.grid}>
      {BADGE_TIERS.map((badge) => {
        const { achievementId: id, tier } = badge;
        const isEarned = has(id, tier);
        if (!isEarned && !scores) return null;
        const isNext = !isEarned && (tier === 1 || has(id, tier - 1));
        return (
          <View key={badge.name} style={[styles.cell, { width: share }]}>
            <Badge {...badge} isEarned={isEarned} score={isNext ? (scores?.[id] ?? 0) : null} />
          </View>
        );
      })}
    </Row>
  );
}

type BadgeProps = (typeof BADGE_TIERS)[number] & { isEarned: boolean; score: number | null };

function Badge({ achievementId: id, tier, name, threshold, isEarned, score }: BadgeProps) {
  const styles = useStyles();
  const goal = `${formatNumber(threshold)} ${BADGES[id].counts}`;
  const needs = score === null ? goal : `${formatNumber(score)} of ${goal}`;
  return (
    <View
      accessible
      role="img"
      aria-label={`${name}, ${needs}, ${isEarned ? 'earned' : 'locked'}`}
      style={[styles.badge, isEarned && styles.earned]}
    >
      <View style={[styles.emblem, !isEarned && styles.dimmed]}>
        <IconSquare name={ICONS[id]} />
        <Row gap="none">
          {Array.from({ length: tier }, (_, star) => (
            <Icon key={star} name="star" size={14} tone="warn" />
          ))}
        </Row>
      </View>
      <Text variant="label" tone={isEarned ? 'text' : 'muted'} center>
        {name}
      </Text>
      <Text variant="note" tone="muted" center style={styles.needs}>
        {needs}
      </Text>
      {score !== null && <ProgressBar label={name} value={score} max={threshold} height={6} />}
      <View style={styles.state}>
        <Icon
          name={isEarned ? 'checkmark-circle' : 'lock-closed-outline'}
          size={16}
          tone={isEarned ? 'good' : 'faint'}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  grid: { margin: -space.xs },
  cell: { padding: space.xs },
  badge: {
    flexGrow: 1,
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  earned: { borderColor: palette.solid },
  emblem: { alignItems: 'center', gap: space.xs },
  dimmed: { opacity: 0.45 },
  needs: { flexGrow: 1 },
  state: { position: 'absolute', top: space.xs, right: space.xs },
}));
