import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { expect, test } from '@playwright/test';
import { createAccount } from './support/account';
import { press } from './support/controls';
import { searchFor } from './support/food';
import { startTestServer } from './support/server';
import { steady } from './support/steadyBrowser';
import { enterCode } from './support/test';

const output = (program, ...args) => execFileSync(program, args, { encoding: 'utf8' }).trim();

test('the packed command serves the app outside the checkout, and a meal can be logged', async ({
  page,
}) => {
  const folder = mkdtempSync(join(tmpdir(), 'health-tracker-package-'));
  const tarball = output('npm', 'pack', '--silent', '--pack-destination', folder);
  output('tar', '-xzf', join(folder, tarball), '-C', folder);
  const manifest = JSON.parse(readFileSync(join(folder, 'package/package.json'), 'utf8'));
  // Linked rather than installed, which would compile it again.
  expect(Object.keys(manifest.dependencies)).toEqual(['better-sqlite3']);
  mkdirSync(join(folder, 'node_modules'));
  symlinkSync(resolve('node_modules/better-sqlite3'), join(folder, 'node_modules/better-sqlite3'));

  const command = join(folder, 'package', manifest.bin['health-tracker']);
  expect(output(command, '--version')).toBe(manifest.version);
  expect(output(command, '--help')).toMatch(/serve[^]*foods[^]*places/);

  const server = await startTestServer({ WEB_DIR: '' }, command);
  const { email, me } = await createAccount(server);
  await steady(page);
  await enterCode(page, server, email);
  await searchFor(page, 'a banana and 2 eggs');
  await press(page, 'Add all');
  await expect.poll(me).toMatchObject({ totalXp: 10 });

  await server.stop();
  rmSync(folder, { recursive: true });
});
