import type { SocialProvider } from '@tracker/core/account/signIn';
import * as Apple from 'expo-apple-authentication';
import { AuthRequest, exchangeCodeAsync, makeRedirectUri, ResponseType } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

const googleClientId = () =>
  Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    default: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  });

/** Whether this build, on this platform, can ask the provider. */
export const canUse = (provider: SocialProvider) =>
  provider === 'apple' ? Platform.OS === 'ios' : Boolean(googleClientId());

/** A browser is handed the token. A phone is handed a code, which it trades for the token. */
async function askGoogle(nonce: string) {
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
  if (result.type !== 'success') return null;
  if (inBrowser) return result.params.id_token;

  const extraParams = { code_verifier: request.codeVerifier ?? '' };
  const code = result.params.code ?? '';
  return (await exchangeCodeAsync({ clientId, redirectUri, code, extraParams }, discovery)).idToken;
}

async function askApple(nonce: string) {
  try {
    const requestedScopes = [Apple.AppleAuthenticationScope.EMAIL];
    return (await Apple.signInAsync({ nonce, requestedScopes })).identityToken;
  } catch (error) {
    if (Reflect.get(Object(error), 'code') === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

/** An ID token that carries `nonce`, or nothing if the player backed out. */
export const askForIdToken = (provider: SocialProvider, nonce: string) =>
  provider === 'apple' ? askApple(nonce) : askGoogle(nonce);
