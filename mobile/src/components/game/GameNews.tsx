import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useGameNews } from '@/store/gameNews';
import { column, radius, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';

/** `Screen` gives this a strip above the toast's, where it covers nothing and moves no control. */
export function GameNews() {
  const styles = useStyles();
  const lines = useGameNews((news) => news.lines);
  if (lines.length === 0) return null;
  return (
    <View style={styles.strip}>
      <Row role="status" gap="sm" style={styles.news}>
        <Icon name="sparkles" tone="onSolid" />
        <View style={styles.lines}>
          {lines.map((line) => (
            <Text key={line} variant="strong" tone="onSolid">
              {line}
            </Text>
          ))}
        </View>
      </Row>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: { ...column, paddingHorizontal: space.lg, paddingVertical: space.sm },
  news: { padding: space.md, borderRadius: radius.control, backgroundColor: palette.solid },
  lines: { flex: 1, gap: space.xs },
}));
