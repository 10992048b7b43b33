import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { space } from '@/theme/tokens';

/** A row, with the reason under it if the server refused its record. */
export function Refusable({ refusal, children }: { refusal: string | null; children: ReactNode }) {
  return (
    <>
      {children}
      {refusal !== null && (
        <View style={styles.reason}>
          <Notice
            kind="error"
            message={refusal}
            action={{ label: 'Review', onPress: () => router.push('/refused') }}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reason: { paddingHorizontal: space.sm, paddingBottom: space.sm },
});
