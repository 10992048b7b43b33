import { haptics } from '@/lib/haptics';
import type { IconName } from '@/theme/icons';
import { MIN_TARGET, radius, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable, type TapProps } from './Touchable';

interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface ChoiceProps<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => unknown;
}

interface ChipProps extends TapProps {
  label: string;
  selected?: boolean;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  /** `segment` is the switcher's flat pill. */
  look?: 'chip' | 'segment';
  'aria-label'?: string;
}

export function Chip(props: ChipProps) {
  const { label, onPress, selected, icon, look = 'chip' } = props;
  const role = props.role ?? (selected === undefined ? 'button' : 'checkbox');
  const styles = useStyles();
  const tone = selected ? 'onSolid' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={props['aria-label'] ?? label}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      onPress={() => {
        haptics.tick();
        return onPress();
      }}
      repeatable={props.repeatable}
      style={[styles.pill, styles[look], selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="chip" tone={tone} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One choice from a few. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  look = 'chip',
}: ChoiceProps<Value> & Pick<ChipProps, 'look'>) {
  return (
    <Row role="radiogroup" aria-label={label} gap="sm" align="stretch" wrap>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          look={look}
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    minHeight: MIN_TARGET,
    minWidth: MIN_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
  chip: {
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  // Grows from its label's width, so that large text wraps the row and not the word.
  segment: { flexGrow: 1, paddingHorizontal: space.xs, backgroundColor: palette.inset },
  selected: { borderColor: palette.solid, backgroundColor: palette.solid },
  label: { flexShrink: 1 },
}));
