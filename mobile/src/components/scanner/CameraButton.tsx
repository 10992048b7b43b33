import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/theme/icons';
import { MIN_TARGET, radius } from '@/theme/tokens';
import { OVER_CAMERA } from './overCamera';

interface CameraButtonProps {
  icon: IconName;
  label: string;
  /** Makes it a switch. */
  isOn?: boolean;
  onPress: () => void;
}

export function CameraButton({ icon, label, isOn, onPress }: CameraButtonProps) {
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onPress()}
      style={[styles.button, isOn && styles.on]}
    >
      <Icon name={icon} size={22} color={isOn ? OVER_CAMERA.backdrop : OVER_CAMERA.ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET,
    height: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: '#FFFFFF29',
  },
  on: { backgroundColor: OVER_CAMERA.ink },
});
