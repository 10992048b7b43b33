import { useDeferredValue } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { create } from 'zustand';
import { describeFailure } from '@/lib/failures';
import { column, MIN_TARGET, radius, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import type { Action } from './EmptyState';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToastOptions {
  kind?: 'success' | 'error';
  icon?: IconName;
  action?: Action;
}

const useToast = create<{ toast?: ToastOptions & { message: string } }>(() => ({}));
let timer: ReturnType<typeof setTimeout> | undefined;

export function hideToast() {
  clearTimeout(timer);
  useToast.setState({ toast: undefined });
}

/** Shows a short message in place of the last. It follows the player from screen to screen. */
export function showToast(message: string, options: ToastOptions = {}) {
  clearTimeout(timer);
  useToast.setState({ toast: { message, ...options } });
  AccessibilityInfo.announceForAccessibility(message);
  timer = setTimeout(hideToast, options.action || options.kind === 'error' ? 7000 : 3500);
}

/** For an action with no form to show its failure: `saveRecords(…).catch(showFailure)`. */
export const showFailure = (error: unknown) => showToast(describeFailure(error), { kind: 'error' });

/** `Screen` gives this a strip of its own above the footer, so it never lies over a control. */
export function ToastHost() {
  const styles = useStyles();
  const latest = useToast((state) => state.toast);
  // It follows the change that it reports by a frame, and leaves at once.
  const toast = useDeferredValue(latest ?? null, null);
  if (!latest || !toast) return null;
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
              action.onPress();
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
