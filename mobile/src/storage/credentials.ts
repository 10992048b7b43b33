import * as SecureStore from 'expo-secure-store';
import type { TextVault } from '@/lib/sync/ports';

const KEY = 'credentials';
// By default iOS copies the token to another phone, and refuses to read it while this one is locked.
const keychainAccessible = SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;

export const credentialVault: TextVault = {
  read: () => SecureStore.getItemAsync(KEY),
  write: (text) => SecureStore.setItemAsync(KEY, text, { keychainAccessible }),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
