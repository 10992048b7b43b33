import { router, type Href } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconSquare } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/theme/icons';
import { fillOf, type Hue } from '@/theme/palettes';
import { space } from '@/theme/tokens';
import { themedStyles, usePalette } from '@/theme/usePalette';

interface Tile {
  title: string;
  detail: string;
  icon: IconName;
  hue: Hue;
  href: Href;
}

const TILES: Tile[] = [
  { title: 'Water', detail: "Today's log", icon: 'water', hue: 'accent', href: '/water' },
  { title: 'Habits', detail: 'Your streaks', icon: 'checkbox', hue: 'good', href: '/habits' },
  { title: 'Weight', detail: 'Trend and goal', icon: 'scale', hue: 'second', href: '/weight' },
  { title: 'Explore', detail: 'Check in nearby', icon: 'compass', hue: 'bad', href: '/explore' },
  { title: 'Challenges', detail: 'And badges', icon: 'ribbon', hue: 'warn', href: '/challenges' },
  {
    title: 'Leaderboard',
    detail: 'Your rank',
    icon: 'podium',
    hue: 'accent',
    href: '/leaderboard',
  },
  { title: 'Activity', detail: 'From friends', icon: 'pulse', hue: 'second', href: '/feed' },
  { title: 'Reminders', detail: 'Stay on track', icon: 'alarm', hue: 'bad', href: '/reminders' },
];

export function Tiles() {
  const styles = useStyles();
  const palette = usePalette();
  const { width, fontScale } = useWindowDimensions();
  // On a narrow screen the words need the tile's whole width, and with large text the screen's.
  const room = width / fontScale;
  const shape = room < 250 ? styles.wide : room < 370 && styles.stacked;
  return (
    <Row wrap align="stretch">
      {TILES.map(({ title, detail, icon, hue, href }) => (
        <Card
          key={title}
          flush
          aria-label={title}
          onPress={() => router.push(href)}
          style={[styles.tile, shape]}
        >
          <View style={[styles.stripe, { backgroundColor: fillOf(palette, hue) }]} />
          <IconSquare name={icon} hue={hue} />
          <Column gap="none" style={styles.words}>
            <Text variant="row">{title}</Text>
            <Text variant="note" tone="faint">
              {detail}
            </Text>
          </Column>
        </Card>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(() => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: 84,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: space.md,
  },
  wide: { flexBasis: '100%' },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  stripe: { position: 'absolute', left: 0, top: 18, bottom: 18, width: 3, borderRadius: 2 },
  words: { flexShrink: 1 },
}));
