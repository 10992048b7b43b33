import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, restingShadow, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** Flat, for a card inside a card. */
  inset?: boolean;
  /** No padding, for rows that bring their own. */
  flush?: boolean;
  onPress?: () => unknown;
}

export function Card({ inset, flush, onPress, style, ...rest }: CardProps) {
  const styles = useStyles();
  const look = [inset ? styles.inset : styles.card, flush ? styles.flush : styles.padded, style];
  if (onPress) return <Touchable onPress={onPress} style={look} {...rest} />;
  return <View style={look} {...rest} />;
}

/** Rows in one card, with a line between them. */
export function CardList({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const divider = <View style={styles.divider} />;
  return (
    <Card flush>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && divider}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
    boxShadow: restingShadow(palette),
  },
  inset: { borderRadius: radius.control, backgroundColor: palette.inset },
  padded: { padding: space.lg, gap: space.md },
  flush: { overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: space.lg, backgroundColor: palette.outline },
}));
