import type { TextInput } from 'react-native';

/** Focuses a field so that the next key replaces its text. */
export function selectAllText(field: TextInput, text: string) {
  field.focus();
  field.setSelection(0, text.length);
}
