import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme/tokens';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof gaps;
  align?: keyof typeof alignments;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = 'md', align = 'stretch', grow, style, ...rest }: ColumnProps) {
  return <View style={[gaps[gap], alignments[align], grow && styles.grow, style]} {...rest} />;
}

interface RowProps extends ColumnProps {
  /** Pushes the first and last child to the ends. */
  spread?: boolean;
  wrap?: boolean;
}

export function Row({ align = 'center', spread, wrap, style, ...rest }: RowProps) {
  const layout = [styles.row, spread && styles.spread, wrap && styles.wrap, style];
  return <Column align={align} style={layout} {...rest} />;
}

// Sheets become CSS classes on the web, where a style object is worked out at every render.
const gaps = StyleSheet.create({
  none: {},
  xs: { gap: space.xs },
  sm: { gap: space.sm },
  md: { gap: space.md },
  lg: { gap: space.lg },
  xl: { gap: space.xl },
});

const alignments = StyleSheet.create({
  stretch: {},
  center: { alignItems: 'center' },
  baseline: { alignItems: 'baseline' },
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
});

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
