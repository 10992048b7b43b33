import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { confirm } from './Confirm';

/** Asks before the player leaves a screen. Pass `dirty && !busy`, so that saving may leave. */
export function useLeaveGuard(unsaved: boolean) {
  const navigation = useNavigation();
  usePreventRemove(unsaved, async ({ data }) => {
    const discard = await confirm({
      title: 'Discard changes?',
      message: 'What you entered here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    });
    if (discard) navigation.dispatch(data.action);
  });
}
