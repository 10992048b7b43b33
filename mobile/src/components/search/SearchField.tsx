import type { Ref } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
  onClear: () => void;
  ref?: Ref<TextInput>;
}

export function SearchField({ query, onChange, onClear, ref }: SearchFieldProps) {
  // Return closes the keyboard, unless the text is a list of lines already.
  const isList = query.includes('\n');

  function clear() {
    onChange('');
    onClear();
  }

  return (
    <TextField
      ref={ref}
      grow
      label="Search foods"
      hideLabel
      icon="search"
      placeholder="A food, or a whole meal"
      value={query}
      onChangeText={onChange}
      multiline
      // The browser knows only this older name for `submitBehavior`.
      blurOnSubmit={!isList}
      onSubmitEditing={Keyboard.dismiss}
      enterKeyHint={isList ? 'enter' : 'search'}
      autoFocus
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      trailing={
        query !== '' && (
          <IconButton icon="close-circle" tone="faint" label="Clear search" onPress={clear} />
        )
      }
    />
  );
}
