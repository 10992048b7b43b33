import app from '../mobile/package.json' with { type: 'json' };

const sdk = /\d+/.exec(app.dependencies.expo)?.[0];

export const PHONE_HELP = `
This app needs Expo SDK ${sdk}. The Expo Go in the app stores is for a later SDK and will not open it.
  Android, or a simulator   Install Expo Go from https://expo.dev/go?sdkVersion=${sdk}
  iPhone                    Install Expo Go for SDK ${sdk} from https://sign.expo.dev, and sign in
                            to one free Expo account, both there and here: npx expo login
  A build of your own       In mobile/, run: npx expo run:android --device (or run:ios)
Social sign-in and the Android map need a build of your own.
`;
