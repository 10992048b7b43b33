import { useMutation } from '@tanstack/react-query';
import type { Session, SocialProvider } from '@tracker/core/account/signIn';
import * as Apple from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { useColorScheme } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { api } from '@/lib/api';
import { describeFailure } from '@/lib/failures';
import { askForIdToken, canUse } from '@/lib/signIn/idTokens';
import { signInWith } from '@/store/session';
import { CONTROL_HEIGHT, radius } from '@/theme/tokens';

async function signInThrough(provider: SocialProvider) {
  // The provider sees only the hash, so a stolen ID token is no use without the nonce.
  const nonce = randomUUID();
  const hash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
  const proof = await askForIdToken(provider, hash);
  if (!proof.idToken) return;
  const { data } = await api.post<Session>('/auth/social', { provider, nonce, ...proof });
  await signInWith(data.token);
}

/** A button for each provider that both the server and this build are set up for. */
export function SocialButtons({ providers }: { providers: SocialProvider[] }) {
  const { mutate, isPending, error } = useMutation({ mutationFn: signInThrough });
  const { WHITE, BLACK } = Apple.AppleAuthenticationButtonStyle;
  const dark = useColorScheme() === 'dark';
  const usable = providers.filter(canUse);
  return (
    <>
      {usable.includes('apple') && (
        <Apple.AppleAuthenticationButton
          buttonType={Apple.AppleAuthenticationButtonType.CONTINUE}
          buttonStyle={dark ? WHITE : BLACK}
          cornerRadius={radius.control}
          style={{ height: CONTROL_HEIGHT }}
          onPress={() => !isPending && mutate('apple')}
        />
      )}
      {usable.includes('google') && (
        <Button
          look="outline"
          icon="logo-google"
          label="Continue with Google"
          busy={isPending}
          onPress={() => mutate('google')}
        />
      )}
      {error && <Notice kind="error" message={describeFailure(error)} />}
    </>
  );
}
