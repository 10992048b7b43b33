import * as SecureStore from 'expo-secure-store';
import type { TextVault } from '@/lib/sync/ports';

const KEY = 'credentials';

export const credentialVault: TextVault = {
  read: () => SecureStore.getItemAsync(KEY),
  write: (text) => SecureStore.setItemAsync(KEY, text),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
