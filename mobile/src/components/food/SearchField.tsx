import { LONGEST_QUERY } from '@tracker/core/food/food';
import type { Ref } from 'react';
import type { TextInput } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
  onClear?: () => void;
  grow?: boolean;
  ref?: Ref<TextInput>;
}

export function SearchField({ query, onChange, onClear, ...rest }: SearchFieldProps) {
  function clear() {
    onChange('');
    onClear?.();
  }

  return (
    <TextField
      {...rest}
      label="Search foods"
      hideLabel
      icon="search"
      placeholder="Food, brand or “2 eggs”"
      value={query}
      onChangeText={onChange}
      maxLength={LONGEST_QUERY}
      autoFocus
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        query !== '' && (
          <IconButton icon="close-circle" tone="faint" label="Clear search" onPress={clear} />
        )
      }
    />
  );
}
