import { describe, expect, it } from 'vitest';
import { withTestServer } from '../../__tests__/support/testServer';

const server = withTestServer();

const ask = (on, email, remoteAddress?) =>
  on.call('POST', '/auth/email/request', { body: { email }, remoteAddress });
const verify = (email, code) =>
  server.call('POST', '/auth/email/verify', { body: { email, code } });

async function codeFor(email) {
  expect(await ask(server, email)).toMatchObject({ status: 204, body: '' });
  return server.logged.at(-1).slice(-6);
}
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

describe('signing in by email', () => {
  it('prints the code, and gives a new player an account with no username', async () => {
    const code = await codeFor('new@example.com');
    expect(server.logged.at(-1)).toMatch(/^Sign-in code for new@example.com: \d{6}$/);
    const { token } = (await verify('new@example.com', ` ${code.slice(0, 3)} ${code.slice(3)}`))
      .body;
    expect((await server.call('GET', '/me', { token })).body).toMatchObject({
      username: null,
      level: 1,
      totalXp: 0,
      currentStreak: 0,
    });
  });

  it('matches addresses in any letter case', async () => {
    const player = await server.newPlayer({ email: 'case@example.com' });
    const { token } = (await verify('CASE@example.com', await codeFor(' Case@Example.com '))).body;
    expect((await server.call('GET', '/me', { token })).body.id).toBe(player.id);
  });

  it('takes a code once, even from simultaneous calls', async () => {
    const code = await codeFor('once@example.com');
    const answers = await Promise.all([1, 2, 3].map(() => verify('once@example.com', code)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  it.each([
    [9, 200],
    [10, 400],
  ])('answers a code of %i minutes with %i', async (minutes, status) => {
    const code = await codeFor('late@example.com');
    server.pass({ minutes });
    expect((await verify('late@example.com', code)).status).toBe(status);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('answers the right code after %i wrong ones with %i', async (wrong, status) => {
    const code = await codeFor('tries@example.com');
    for (let i = 0; i < wrong; i++) {
      expect((await verify('tries@example.com', otherThan(code))).body.error.code).toBe(
        'wrong_code',
      );
    }
    expect((await verify('tries@example.com', code)).status).toBe(status);
  });

  it('stores neither codes nor tokens', async () => {
    const { token } = await server.newPlayer();
    const code = await codeFor('hashed@example.com');
    const { db } = server.context;
    const stored = [
      ...(await db.selectFrom('sessions').selectAll().execute()),
      ...(await db.selectFrom('sign_in_codes').selectAll().execute()),
    ].flatMap(Object.values);
    expect(stored).toContain('hashed@example.com');
    expect(stored).not.toContain(token);
    expect(stored).not.toContain(code);
  });

  it('revokes the token on signing out', async () => {
    const player = await server.newPlayer();
    expect((await player.call('POST', '/auth/signout')).status).toBe(204);
    expect((await player.call('GET', '/me')).status).toBe(401);
  });

  it.each([
    '',
    'someone',
    'a@b',
    'a@example.com, b@example.com',
    'a@example.com\nBcc: b@example.com',
  ])('says what is wrong with the address %j', async (email) => {
    expect(await ask(server, email)).toMatchObject({
      status: 400,
      body: { error: { message: 'Enter an email address, like you@example.com' } },
    });
  });
});

describe('limits on sending codes', () => {
  const limited = withTestServer({ RATE_LIMITS: 'on' });

  it('allows an address five in a quarter of an hour, whoever asks', async () => {
    for (let i = 0; i < 5; i++) await ask(limited, 'busy@example.com', `127.0.1.${i}`);
    expect(await ask(limited, 'Busy@example.com', '127.0.1.9')).toMatchObject({
      status: 429,
      body: { error: { message: expect.stringContaining('15 minutes') } },
    });
    limited.pass({ minutes: 15 });
    expect((await ask(limited, 'busy@example.com', '127.0.1.9')).status).toBe(204);
  });

  it('allows a caller sixty in an hour', async () => {
    const statuses = [];
    for (let i = 0; i < 61; i++)
      statuses.push((await ask(limited, `${i}@example.com`, '127.0.2.1')).status);
    expect(statuses).toEqual([...Array(60).fill(204), 429]);
    expect((await ask(limited, '60@example.com', '127.0.2.2')).status).toBe(204);
  });
});
