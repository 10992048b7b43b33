import type { Ref } from 'react';
import type { TextInput } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
  onClear: () => void;
  ref?: Ref<TextInput>;
}

export function SearchField({ query, onChange, onClear, ref }: SearchFieldProps) {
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
