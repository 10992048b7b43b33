import { STREAK_MILESTONES } from '@tracker/core/game/rewards';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { haptics } from '@/lib/haptics';
import type { DeviceState } from '@/lib/sync/state';
import { device } from '@/store/device';
import { floatingShadow, radius, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';

const SHOWN_MS = 4000;

function newsIn({ me }: DeviceState, { me: before }: DeviceState) {
  if (!me || me.id !== before?.id) return null;
  if (me.level > before.level) return `Level up! You reached level ${me.level}`;
  const days = me.currentStreak;
  return days > before.currentStreak && STREAK_MILESTONES.includes(days)
    ? `${days}-day streak!`
    : null;
}

/** Marks a new level or streak milestone over the header. It takes no tap and moves nothing. */
export function LevelUpHost() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [news, setNews] = useState<string | null>(null);

  useEffect(
    () => device.store.subscribe((now, before) => setNews((shown) => newsIn(now, before) ?? shown)),
    [],
  );
  useEffect(() => {
    if (!news) return;
    haptics.success();
    AccessibilityInfo.announceForAccessibility(news);
    const timer = setTimeout(() => setNews(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [news]);

  if (!news) return null;
  return (
    <View style={[styles.overlay, { top: top + space.xs }]}>
      <Row role="status" gap="sm" style={styles.pill}>
        <Icon name="sparkles" tone="onSolid" />
        <Text variant="strong" tone="onSolid">
          {news}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  overlay: { position: 'absolute', left: 0, right: 0, alignItems: 'center', pointerEvents: 'none' },
  pill: {
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    backgroundColor: palette.solid,
    boxShadow: floatingShadow(palette),
  },
}));
