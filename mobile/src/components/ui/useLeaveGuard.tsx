import type { KeyOf, RecordInput, WritableKind } from '@tracker/core/sync/kinds';
import { capitalised } from '@tracker/core/text';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { deleteWithUndo } from '@/store/undo';
import { confirm } from './Confirm';
import { DeleteButton } from './IconButton';

const ask = (title: string, confirmLabel: string) =>
  confirm({
    title,
    message: 'What you entered here has not been saved.',
    confirmLabel,
    cancelLabel: 'Keep editing',
    destructive: true,
  });

interface Edited<K extends WritableKind> {
  kind: K;
  /** What the player calls it: "template". */
  noun: string;
  /** Absent while it is new. */
  saved?: RecordInput<K> & KeyOf<K> & { name?: string };
  leave: () => void;
}

/**
 * Asks before the player leaves a screen. Pass `dirty && !busy`, so that saving may leave. An
 * editor gets the button that deletes its record, which asks first too.
 */
export function useLeaveGuard<K extends WritableKind>(unsaved: boolean, edited?: Edited<K>) {
  const navigation = useNavigation();
  const isDeleted = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    const mayLeave = isDeleted.current || (await ask('Discard changes?', 'Discard'));
    if (mayLeave) navigation.dispatch(data.action);
  });
  if (!edited?.saved) return null;
  const { kind, noun, saved, leave } = edited;

  async function deleteAndLeave() {
    if (unsaved && !(await ask(`Delete ${saved.name ?? `this ${noun}`}?`, 'Delete'))) return;
    await deleteWithUndo(kind, saved, saved.name ?? capitalised(noun));
    isDeleted.current = true;
    leave();
  }

  return <DeleteButton name={noun} onPress={deleteAndLeave} />;
}
