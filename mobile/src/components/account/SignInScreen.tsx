import { useQuery } from '@tanstack/react-query';
import { codeRequestSchema, type SignInOptions } from '@tracker/core/account/signIn';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Brand } from '@/components/ui/Brand';
import { Button } from '@/components/ui/Button';
import { FormError, FormField, useZodForm } from '@/components/ui/Form';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { api } from '@/lib/api';
import { column, space } from '@/theme/tokens';
import { CodeStep } from './CodeStep';
import { Pitch } from './Pitch';
import { SocialButtons } from './SocialButtons';

export function SignInScreen() {
  const [sentTo, setSentTo] = useState<string>();
  const { data: options, refetch } = useQuery({
    queryKey: ['signInOptions'],
    queryFn: async () => (await api.get<SignInOptions>('/auth/options')).data,
  });

  async function sendCode({ email }: { email: string }) {
    await api.post('/auth/email/request', { email });
    // The server may have been out of reach when the screen opened.
    if (!options) await refetch();
    setSentTo(email);
  }
  const form = useZodForm(codeRequestSchema, { email: '' }, sendCode);

  if (sentTo) {
    return (
      <CodeStep
        email={sentTo}
        inTerminal={options?.codeDelivery === 'terminal'}
        onResend={() => sendCode({ email: sentTo })}
        onBack={() => setSentTo(undefined)}
      />
    );
  }

  return (
    <Screen
      title="Sign in"
      header={
        <View style={styles.brand}>
          <Brand />
        </View>
      }
      footer={<Button label="Send code" busy={form.busy} onPress={form.submit} />}
    >
      <Column gap="sm">
        <Text variant="overline" tone="accent">
          Sign in or sign up
        </Text>
        <Text role="heading" variant="question">
          Level up your healthy days
        </Text>
      </Column>
      <FormField
        control={form.control}
        name="email"
        label="Email"
        placeholder="you@example.com"
        hint="We send you a 6-digit code. There is no password."
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      <FormError control={form.control} />
      <SocialButtons providers={options?.providers ?? []} />
      <Pitch />
    </Screen>
  );
}

const styles = StyleSheet.create({ brand: { ...column, padding: space.lg } });
