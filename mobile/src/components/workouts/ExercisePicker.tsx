import { byName } from '@tracker/core/text';
import { BUILT_IN_EXERCISES } from '@tracker/core/workouts/builtInExercises';
import { matchesQuery } from '@tracker/core/workouts/findExercise';
import type { Exercise } from '@tracker/core/workouts/workouts';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { EXERCISE_KINDS } from '@/lib/workoutWords';
import { useOwnExercises } from '@/store/workouts';
import { space } from '@/theme/tokens';
import { ExerciseForm } from './ExerciseForm';

interface ExercisePickerProps {
  onPick: (exercise: Exercise) => unknown;
  onClose: () => void;
}

export function ExercisePicker({ onPick, onClose }: ExercisePickerProps) {
  const [query, setQuery] = useState('');
  const [creating, setCreating] = useState(false);
  // A sheet that shrank with its matches would move the field under the player's thumbs.
  const minHeight = useWindowDimensions().height * 0.7;
  const typed = query.trim();
  const matches = [...useOwnExercises(), ...BUILT_IN_EXERCISES.values()]
    .filter(({ name }) => matchesQuery(name, typed))
    .sort(byName);

  function pick(exercise: Exercise) {
    onClose();
    return onPick(exercise);
  }

  return (
    <Sheet title={creating ? 'New exercise' : 'Add exercise'} onClose={onClose}>
      {creating ? (
        <ExerciseForm exercise={{ name: typed }} onSaved={pick} />
      ) : (
        <>
          <TextField
            label="Search exercises"
            hideLabel
            icon="search"
            placeholder="Search exercises"
            autoCorrect={false}
            value={query}
            onChangeText={setQuery}
          />
          <View style={[styles.rows, { minHeight }]}>
            {matches.map(({ id, name, kind }) => (
              <ListRow
                key={id}
                title={name}
                icon={EXERCISE_KINDS[kind].icon}
                hue={EXERCISE_KINDS[kind].hue}
                onPress={() => pick({ id, name, kind })}
              />
            ))}
            <ListRow
              icon="add"
              hue="good"
              title={typed ? `Create “${typed}”` : 'Create your own'}
              onPress={() => setCreating(true)}
            />
          </View>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.lg } });
