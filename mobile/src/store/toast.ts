import { WAITS_MS } from '@tracker/core/waits';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { describeFailure } from '@/lib/failures';
import type { IconName } from '@/theme/icons';

interface ToastOptions {
  kind?: 'success' | 'error';
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
}

export const useToast = create<{ toast?: ToastOptions & { message: string } }>(() => ({}));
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
  const isToActOn = options.action || options.kind === 'error';
  timer = setTimeout(hideToast, isToActOn ? WAITS_MS.toastToActOn : WAITS_MS.toast);
}

/** For a failure that no form or tapped control shows. */
export const showFailure = (error: unknown) => showToast(describeFailure(error), { kind: 'error' });
