// Google refuses an Android app's redirect from a browser, so this asks Credential Manager.

type Library = typeof import('react-native-nitro-google-signin');

/** The token is made out to the web client. Google knows the app by its package and signature. */
export const googleClientId = () => process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;

export async function askGoogle(nonce: string) {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Loading it throws in Expo Go.
  const { GoogleOneTapSignIn: google }: Library = require('react-native-nitro-google-signin');
  google.configure({ webClientId: googleClientId() ?? '', nonce });
  const { type, data } = await google.presentExplicitSignIn().catch((error: Error) => {
    // The native message starts with a class name and ends with a stack trace.
    const [reason] = error.message.replace(/^\S+: /, '').split('\n');
    throw new Error(`Google did not sign you in. ${reason}`);
  });
  if (type === 'noSavedCredentialFound') {
    throw new Error('This phone has no Google account. Add one, or sign in by email.');
  }
  // The library would keep the player's name and address, even past the account's deletion.
  google.signOut().catch(() => undefined);
  return data?.idToken;
}
