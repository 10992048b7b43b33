import { AuthRequest, exchangeCodeAsync, makeRedirectUri, ResponseType } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

export const googleClientId = () =>
  Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    default: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  });

/** A browser is handed the token. A phone is handed a code, which it trades for the token. */
export async function askGoogle(nonce: string) {
  const clientId = googleClientId() ?? '';
  const inBrowser = Platform.OS === 'web';
  const redirectUri = inBrowser
    ? makeRedirectUri({ path: 'sign-in' })
    : `${Constants.expoConfig?.ios?.bundleIdentifier}:/oauthredirect`;
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email'],
    responseType: inBrowser ? ResponseType.IdToken : ResponseType.Code,
    usePKCE: !inBrowser,
    extraParams: { nonce },
  });
  const result = await request.promptAsync(discovery);
  if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw new Error(`Google did not sign you in. ${result.error?.message ?? 'Try again.'}`);
  }
  if (result.type !== 'success') return;
  if (inBrowser) return result.params.id_token;

  const extraParams = { code_verifier: request.codeVerifier ?? '' };
  const code = result.params.code ?? '';
  return (await exchangeCodeAsync({ clientId, redirectUri, code, extraParams }, discovery)).idToken;
}
