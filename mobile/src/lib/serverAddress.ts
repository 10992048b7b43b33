import Constants from 'expo-constants';

const devMachine = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

/** A release build has EXPO_PUBLIC_API_URL. In development the server runs beside Metro. */
export const SERVER_ADDRESS = (
  process.env.EXPO_PUBLIC_API_URL ??
  `http://${devMachine}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`
).replace(/\/+$/, '');
