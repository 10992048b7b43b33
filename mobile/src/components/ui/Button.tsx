import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '@/theme/icons';
import { washOf, type Tone } from '@/theme/palettes';
import { CONTROL_HEIGHT, floatingShadow, MIN_TARGET, radius, space } from '@/theme/tokens';
import { themedStyles, usePalette } from '@/theme/usePalette';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TapProps } from './Touchable';

const LABEL_TONES = {
  solid: 'onSolid',
  wash: 'accent',
  outline: 'accent',
  text: 'accent',
  destructive: 'onSolid',
} satisfies Record<string, Tone>;

interface ButtonProps extends TapProps {
  label: string;
  look?: keyof typeof LABEL_TONES;
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row equally with its siblings. */
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
}

export function Button(props: ButtonProps) {
  const { label, onPress, look = 'solid', icon, compact, busy, disabled, grow, style } = props;
  const styles = useStyles();
  const palette = usePalette();
  const tone = LABEL_TONES[look];
  return (
    <Touchable
      aria-label={props['aria-label'] ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      repeatable={props.repeatable}
      style={[styles.button, styles[look], compact && styles.compact, grow && styles.grow, style]}
    >
      {/* The label keeps its room under the spinner, so the button keeps its size. */}
      <View style={[styles.content, busy && styles.hidden]}>
        {icon && <Icon name={icon} size={compact ? 18 : 20} tone={tone} />}
        <Text variant={compact ? 'field' : 'subheading'} tone={tone} center style={styles.label}>
          {label}
        </Text>
      </View>
      {busy && (
        <ActivityIndicator aria-hidden color={palette[tone]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    minWidth: MIN_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: MIN_TARGET, paddingHorizontal: space.md },
  grow: { flex: 1 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
  solid: { backgroundColor: palette.solid, boxShadow: floatingShadow(palette) },
  wash: { backgroundColor: washOf(palette) },
  outline: { borderWidth: 1.5, borderColor: palette.solid },
  text: {},
  destructive: { backgroundColor: palette.badFill },
}));
