import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '@/theme/tokens';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = 'md', align, grow, style, ...rest }: ColumnProps) {
  const layout = { gap: gap === 'none' ? 0 : space[gap], alignItems: align };
  return <View style={[layout, grow && { flex: 1 }, style]} {...rest} />;
}

interface RowProps extends ColumnProps {
  /** Pushes the first and last child to the ends. */
  spread?: boolean;
  wrap?: boolean;
}

export function Row({ align = 'center', spread, wrap, style, ...rest }: RowProps) {
  const layout: ViewStyle = {
    flexDirection: 'row',
    justifyContent: spread ? 'space-between' : 'flex-start',
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };
  return <Column align={align} style={[layout, style]} {...rest} />;
}
