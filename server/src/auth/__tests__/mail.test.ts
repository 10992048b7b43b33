import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { startForTest } from '../../__tests__/support/testServer';
import { readSettings } from '../../settings';

const email = 'mail@example.com';

/** A server whose mail goes to a stand-in that offers no TLS. */
async function mailingServer({ host = '127.0.0.1', query = '' } = {}) {
  const mailbox = { mails: [], isRefusing: false };
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onMailFrom: (_from, _session, done) => done(mailbox.isRefusing ? new Error('Busy') : null),
    async onData(stream, _session, done) {
      mailbox.mails.push((await stream.toArray()).join(''));
      done();
    },
  });
  await once(smtp.listen(0, host), 'listening');
  const stopMail = () => new Promise<void>((resolve) => smtp.close(resolve));
  onTestFinished(stopMail);
  const SMTP_URL = `smtp://${host}:${smtp.server.address().port}${query}`;
  const server = await startForTest({ SMTP_URL, RATE_LIMITS: 'on' });
  return {
    server,
    mailbox,
    stopMail,
    ask: () => server.call('POST', '/auth/email/request', { body: { email } }),
    verifyLast() {
      const code = /code is (\d{6})/.exec(mailbox.mails.at(-1))[1];
      return server.call('POST', '/auth/email/verify', { body: { email, code } });
    },
  };
}

it('mails the code, prints nothing, and says so when mail is down', async () => {
  const { server, mailbox, stopMail, ask, verifyLast } = await mailingServer();
  expect((await server.call('GET', '/auth/options')).body.codeDelivery).toBe('mail');
  await ask();
  expect(mailbox.mails[0]).toContain(`To: ${email}`);
  expect((await verifyLast()).status).toBe(200);

  await stopMail();
  expect((await ask()).body.error.code).toBe('mail_failed');
  expect(server.logged.join()).not.toMatch(/mail@example|\d{6}/);
});

it('counts no mail that failed, and keeps the code that arrived', async () => {
  const { mailbox, ask, verifyLast } = await mailingServer();
  const askAtOnce = async (length) =>
    (await Promise.all(Array.from({ length }, ask))).map(({ status }) => status).sort();
  await ask();
  mailbox.isRefusing = true;
  expect(await askAtOnce(25)).not.toContain(204);
  expect((await verifyLast()).status).toBe(200);
  mailbox.isRefusing = false;
  expect(await askAtOnce(5)).toEqual([204, 204, 204, 204, 429]);
});

// Linux has more loopback addresses than the one that the server takes for its own.
it.runIf(process.platform === 'linux').each(['', '?ignoreTLS=true', '?opportunisticTLS=true'])(
  'sends nothing to another host without TLS (%j)',
  async (query) => {
    const { server, mailbox, ask } = await mailingServer({ host: '127.0.0.2', query });
    expect((await ask()).body.error.code).toBe('mail_failed');
    expect(mailbox.mails).toEqual([]);
    expect(server.logged.at(-1)).toContain('must offer STARTTLS');
  },
);

it('is required in production', () => {
  expect(() => readSettings({ DATA_DIR: '.', NODE_ENV: 'production' })).toThrow(
    /SMTP_URL must be set/,
  );
});
