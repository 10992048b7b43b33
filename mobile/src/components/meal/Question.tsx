import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

/** Marks a row that one tap will not log, and says why. */
export const Question = ({ text }: { text: string }) => (
  <Row gap="xs">
    <Icon name="help-circle" size={16} tone="warn" />
    <Text variant="chip" tone="warn" style={styles.text}>
      {text}
    </Text>
  </Row>
);

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
