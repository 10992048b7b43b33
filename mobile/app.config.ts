import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'app.healthtracker.mobile';
const MAPS_KEY = process.env.GOOGLE_MAPS_ANDROID_KEY;

// Expo reads this file without the app's modules, so these repeat src/theme/palettes.ts.
const COLORS = { accent: '#2563EB', lightPage: '#F3F6FA', darkPage: '#080D18' };

const config: ExpoConfig = {
  name: 'Health Tracker',
  slug: 'health-tracker',
  // Google returns from sign-in to a scheme named after the app's id.
  scheme: ['healthtracker', APP_ID],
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
    'expo-apple-authentication',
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
        motionUsagePermission: false,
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
