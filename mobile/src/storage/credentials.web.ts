import type { TextVault } from '@/lib/sync/ports';

const KEY = 'credentials';

// Browsers have no secure store.
export const credentialVault: TextVault = {
  read: async () => localStorage.getItem(KEY),
  write: async (text) => localStorage.setItem(KEY, text),
  clear: async () => localStorage.removeItem(KEY),
};
