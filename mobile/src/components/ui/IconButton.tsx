import type { IconName } from '@/theme/icons';
import { washOf, type Tone } from '@/theme/palettes';
import { CONTROL_HEIGHT, MIN_TARGET, radius } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import { Icon } from './Icon';
import { Touchable, type TapProps } from './Touchable';

interface IconButtonProps extends TapProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  look?: 'plain' | 'card' | 'wash';
  tone?: Tone;
  disabled?: boolean;
}

export function IconButton({ icon, label, look = 'plain', tone, ...rest }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...rest} style={[styles.button, styles[look]]}>
      <Icon name={icon} size={22} tone={tone ?? (look === 'wash' ? 'accent' : 'text')} />
    </Touchable>
  );
}

export const DeleteButton = ({ name, onPress }: TapProps & { name: string }) => (
  <IconButton icon="trash-outline" tone="bad" label={`Delete ${name}`} onPress={onPress} />
);

const useStyles = themedStyles((palette) => ({
  button: {
    width: MIN_TARGET,
    height: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  plain: {},
  card: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  wash: { backgroundColor: washOf(palette) },
}));
