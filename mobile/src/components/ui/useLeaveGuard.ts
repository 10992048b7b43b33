import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { confirm } from './Confirm';

const ask = (title: string, confirmLabel: string) =>
  confirm({
    title,
    message: 'What you entered here has not been saved.',
    confirmLabel,
    cancelLabel: 'Keep editing',
    destructive: true,
  });

/**
 * Asks before the player leaves a screen. Pass `dirty && !busy`, so that saving may leave. An
 * editor deletes through the function that this gives, so that the question comes first.
 */
export function useLeaveGuard(unsaved: boolean) {
  const navigation = useNavigation();
  const isDeleted = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    const mayLeave = isDeleted.current || (await ask('Discard changes?', 'Discard'));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return async function deleteAndLeave(
    name: string,
    remove: () => Promise<unknown>,
    leave: () => void,
  ) {
    if (unsaved && !(await ask(`Delete ${name}?`, 'Delete'))) return;
    await remove();
    isDeleted.current = true;
    leave();
  };
}
