import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { describeFailure } from '@/lib/failures';
import { NewerDatabaseError } from '@/storage/database';
import { startAgain } from '@/store/startAgain';

function explain(failure: unknown) {
  const cause = describeFailure(failure);
  if (failure instanceof NewerDatabaseError) return { title: 'Update the app', help: cause };
  if (/NoModificationAllowed|Access Handle/i.test(cause)) {
    return {
      title: 'Open in another tab',
      help: 'Health Tracker runs in one tab at a time. Close the other tab, then try again.',
    };
  }
  return { title: 'Could not open your data', help: `Nothing was deleted. The cause: ${cause}` };
}

export function StartFailure({ failure }: { failure: unknown }) {
  return (
    <View role="main" style={styles.page}>
      <EmptyState
        icon="alert-circle-outline"
        hue="warn"
        {...explain(failure)}
        action={{ label: 'Try again', onPress: startAgain }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, justifyContent: 'center' } });
