import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'app.healthtracker.mobile';
const MAPS_KEY = process.env.GOOGLE_MAPS_ANDROID_KEY;

// Expo reads this file without the app's modules, so these repeat src/theme/palettes.ts.
const COLORS = { accent: '#2563EB', lightPage: '#F3F6FA', darkPage: '#080D18' };

const config: ExpoConfig = {
  name: 'Health Tracker',
  slug: 'health-tracker',
  // On iOS Expo adds the app's id as a scheme, and Google returns from sign-in to that.
  scheme: 'healthtracker',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // The phone's copy of a player's health records stays out of Google's backups.
    allowBackup: false,
    adaptiveIcon: {
      backgroundImage: './assets/android-background.png',
      foregroundImage: './assets/android-foreground.png',
      monochromeImage: './assets/android-foreground.png',
    },
    // Expo's template and libraries declare these, and the app uses none.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: COLORS.accent },
  plugins: [
    ['expo-router', { sitemap: false }],
    './plugins/withoutDatabaseBackup.ts',
    'expo-apple-authentication',
    // Built with the iOS 27 SDK, an app without scenes does not launch (expo/expo#46664).
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-camera',
      {
        cameraPermission:
          'The camera reads the barcodes of foods that you log. No picture is kept.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location finds gyms, parks and wellness spots near you, and confirms a check-in.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // The module links Core Motion, so the App Store wants this text (expo/expo#49319).
        motionUsagePermission:
          'Health Tracker does not read your motion. Its location library includes this feature.',
      },
    ],
    ['expo-notifications', { icon: './assets/notification.png', color: COLORS.accent }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 112,
        backgroundColor: COLORS.lightPage,
        dark: { backgroundColor: COLORS.darkPage },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: MAPS_KEY }],
  ],
  extra: { hasAndroidMapKey: Boolean(MAPS_KEY) },
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
