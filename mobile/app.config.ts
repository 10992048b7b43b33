import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'app.healthtracker.mobile';

const config: ExpoConfig = {
  name: 'Health Tracker',
  slug: 'health-tracker',
  scheme: 'healthtracker',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID },
  web: { output: 'single' },
  plugins: ['expo-router'],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
