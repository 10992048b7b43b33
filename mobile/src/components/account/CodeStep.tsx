import { useMutation } from '@tanstack/react-query';
import { codeCheckSchema, type Session } from '@tracker/core/account/signIn';
import { useRef, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { FormError, FormField, useZodForm } from '@/components/ui/Form';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { api } from '@/lib/api';
import { refusalOf } from '@/lib/failures';
import { signInWith } from '@/store/session';
import { showFailure, showToast } from '@/store/toast';

interface CodeStepProps {
  email: string;
  inTerminal: boolean;
  onResend: () => Promise<void>;
  onBack: () => void;
}

export function CodeStep({ email, inTerminal, onResend, onBack }: CodeStepProps) {
  const [refused, setRefused] = useState<string>();
  // A code works once, so its token is kept in case the step after it has to be tried again.
  const token = useRef<string>(undefined);

  async function verify(check: { email: string; code: string }) {
    token.current =
      token.current ?? (await api.post<Session>('/auth/email/verify', check)).data.token;
    await signInWith(token.current);
  }
  const form = useZodForm(codeCheckSchema, { email, code: '' }, (check) =>
    verify(check).catch((error: unknown) => {
      const refusal = refusalOf(error);
      if (!refusal) throw error;
      setRefused(refusal.message);
    }),
  );
  const resend = useMutation({
    mutationFn: onResend,
    onError: showFailure,
    onSuccess() {
      form.reset();
      setRefused(undefined);
      showToast('New code sent');
    },
  });

  return (
    <Screen
      title="Sign in"
      onBack={onBack}
      footer={<Button label="Sign in" busy={form.busy} onPress={form.submit} />}
    >
      <Column gap="sm">
        <Text role="heading" variant="question">
          Enter your code
        </Text>
        <Text tone="muted">
          {inTerminal ? 'It is for' : 'We sent it to'} {email} and lasts 10 minutes.
        </Text>
      </Column>
      {inTerminal && (
        <Notice message="This server sends no mail. Look for the code in the terminal where it runs." />
      )}
      <FormField
        control={form.control}
        name="code"
        label="6-digit code"
        error={refused}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submit}
        onChangeText={(code) => {
          setRefused(undefined);
          if (codeCheckSchema.shape.code.safeParse(code).success) void form.submit();
        }}
      />
      <FormError control={form.control} />
      <Button look="text" label="Send a new code" busy={resend.isPending} onPress={resend.mutate} />
    </Screen>
  );
}
