import * as SecureStore from 'expo-secure-store';
import * as SQLite from 'expo-sqlite';
import { credentialVault } from '@/storage/credentials';
import { openDatabase } from '@/storage/openDatabase';

test('a failed opening is tried again, and saves outlast a second mount of the root', async () => {
  jest.spyOn(require('expo-sqlite'), 'openDatabaseAsync').mockRejectedValueOnce(new Error('Busy'));
  await expect(openDatabase()).rejects.toThrow('Busy');

  await (await openDatabase()).execAsync('CREATE TABLE meals (name TEXT)');
  const afterRemount = await openDatabase();
  SQLite.fake.collectGarbage();

  await afterRemount.runAsync('INSERT INTO meals VALUES (?)', ['Porridge']);
  expect(await afterRemount.getAllAsync('SELECT * FROM meals', [])).toEqual([{ name: 'Porridge' }]);
});

test('the sign-in can be read while the phone is locked', async () => {
  await credentialVault.write('token');
  SecureStore.fake.isLocked = true;
  expect(await credentialVault.read()).toBe('token');
});
