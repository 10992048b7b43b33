import { createTransport } from 'nodemailer';
import type { Context } from '../context';
import { codeOf } from '../db/faults';
import { Refusal } from '../http/refusal';
import { CODE_LIFE_MINUTES } from './codes';

// The app gives up on a call after 15 seconds.
const TIMEOUTS = { connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000 };

const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]'];

function transportTo(url: string) {
  const requireTLS = !THIS_MACHINE.includes(URL.parse(url)?.hostname.toLowerCase() ?? '');
  return createTransport({ url, requireTLS, ...TIMEOUTS });
}

export function createCodeSender({ settings, log }: Context) {
  const transport = settings.SMTP_URL && transportTo(settings.SMTP_URL);
  return async (email: string, code: string) => {
    if (!transport) return log(`Sign-in code for ${email}: ${code}`);
    try {
      await transport.sendMail({
        from: settings.MAIL_FROM,
        to: { name: '', address: email },
        subject: `${code} is your Health Tracker code`,
        text: `Your sign-in code is ${code}. It works once, for ${CODE_LIFE_MINUTES} minutes.\n\nIf you did not ask for it, ignore this mail.\n`,
      });
    } catch (error) {
      // The mail server's own words can hold the address.
      const code = codeOf(error);
      const hint = code === 'ETLS' ? '. A mail server on another host must offer STARTTLS.' : '';
      log(`A sign-in code could not be mailed: ${code}${hint}`);
      throw new Refusal(503, 'mail_failed', 'The code could not be mailed. Try again in a moment.');
    }
  };
}
