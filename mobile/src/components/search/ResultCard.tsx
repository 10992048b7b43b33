import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Question } from '@/components/meal/Question';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useSteadyCallback } from '@/hooks/useSteadyCallback';
import { space } from '@/theme/tokens';

interface FaceProps {
  name: string;
  /** What a screen reader calls the row. */
  label: string;
  kcal: string;
  detail: string;
  /** Set where one tap must not log. The row then only opens. */
  question?: string | null;
  onOpen: () => unknown;
  onAdd: () => unknown;
}

/** A food in the amount that + would add, or a whole meal. `mark` is a badge on the +. */
export function ResultCard({ mark, onOpen, onAdd, ...face }: FaceProps & { mark?: ReactNode }) {
  const open = useSteadyCallback(onOpen);
  const add = useSteadyCallback(onAdd);
  return (
    <View role="group" aria-label={face.label}>
      <Face {...face} onOpen={open} onAdd={add} />
      {mark}
    </View>
  );
}

// Every keystroke makes the offers afresh, but most of their cards read as they did.
const Face = memo(function Face({ name, label, kcal, detail, question, onOpen, onAdd }: FaceProps) {
  const lines = useIsCramped() ? undefined : 2;
  return (
    <Card flush style={styles.card}>
      <Touchable onPress={onOpen} style={styles.words}>
        <Text variant="strong" numberOfLines={lines}>
          {name}
        </Text>
        <Text variant="note" tone="muted" numberOfLines={lines}>
          <Text variant="chip" tone={question ? 'muted' : 'accent'}>
            {kcal}
          </Text>
          {` · ${detail}`}
        </Text>
        {!!question && <Question text={question} />}
      </Touchable>
      {question ? (
        <IconButton icon="chevron-forward" tone="warn" label={`Check ${label}`} onPress={onOpen} />
      ) : (
        <IconButton icon="add" look="wash" label={`Add ${label}`} onPress={onAdd} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingRight: 10 },
  words: { flex: 1, minHeight: 62, justifyContent: 'center', gap: 2, padding: 10, paddingLeft: 16 },
});
