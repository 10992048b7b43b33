import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { signOut } from '@/store/session';
import { column, space } from '@/theme/tokens';

const STEPS = 3;

interface OnboardingStepProps {
  step: number;
  question: string;
  help: string;
  busy?: boolean;
  onStep: (step: number) => void;
  onContinue: () => void;
  children: ReactNode;
}

export function OnboardingStep(props: OnboardingStepProps) {
  const { step, question, help, busy, onStep, onContinue, children } = props;
  const stepBack = step > 1 ? () => onStep(step - 1) : undefined;
  useAndroidBack(stepBack);
  return (
    <Screen
      title={question}
      header={
        <Row style={styles.progress}>
          <Column grow>
            <ProgressBar label="Set-up" value={step} max={STEPS} height={5} />
          </Column>
          <Text variant="label" tone="muted" aria-label={`Step ${step} of ${STEPS}`}>
            {step}/{STEPS}
          </Text>
        </Row>
      }
      footer={
        <Row spread wrap>
          {!stepBack ? (
            <Button look="text" label="Sign out" onPress={signOut} />
          ) : (
            <Button look="text" icon="arrow-back" label="Back" onPress={stepBack} />
          )}
          <Button
            label={step === STEPS ? 'Start tracking' : 'Continue'}
            busy={busy}
            onPress={onContinue}
            style={styles.next}
          />
        </Row>
      }
    >
      <Column gap="sm">
        <Text variant="overline" tone="accent">
          Welcome
        </Text>
        <Text role="heading" variant="question">
          {question}
        </Text>
        <Text tone="muted">{help}</Text>
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { ...column, padding: space.lg },
  next: { minWidth: 150, flexShrink: 1 },
});
