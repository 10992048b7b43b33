import { View } from 'react-native';
import { hideToast, useToast } from '@/store/toast';
import { column, MIN_TARGET, radius, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `Screen` gives this a strip of its own above the footer, so it never lies over a control. */
export function ToastHost() {
  const styles = useStyles();
  const toast = useToast((state) => state.toast);
  if (!toast) return null;
  const { message, kind, action } = toast;
  const icon = toast.icon ?? (kind === 'error' ? 'alert-circle' : 'checkmark-circle');
  return (
    <View style={styles.strip}>
      <View role="alert" style={[styles.toast, kind === 'error' && styles.failure]}>
        <Icon name={icon} tone="onSolid" />
        <Text variant="field" tone="onSolid" numberOfLines={3} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            onPress={() => {
              hideToast();
              return action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="strong" tone="onSolid" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: { ...column, paddingHorizontal: space.lg, paddingVertical: space.sm },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: palette.text,
  },
  failure: { backgroundColor: palette.badFill },
  message: { flex: 1, paddingVertical: 14 },
  action: { minHeight: MIN_TARGET, justifyContent: 'center', paddingHorizontal: space.sm },
  actionLabel: { textDecorationLine: 'underline' },
}));
