import { inCheckout } from '../../bench/support/paths';
import { startServer } from '../../bench/support/server';

/** The built server with the web build, a clock that tests can move, and its sign-in codes. */
export async function startTestServer(
  environment: Record<string, string>,
  command = inCheckout('dist/cli.js'),
) {
  const server = await startServer(environment, { program: [command], movableClock: true });
  const readUpTo = new Map<string, number>();
  let shift = 0;
  return {
    ...server,
    /** The next code printed for this address. */
    async codeFor(email: string) {
      const code = await server.printed(`Sign-in code for ${email}: `, readUpTo.get(email));
      readUpTo.set(email, server.lines.length);
      return code;
    },
    clockShift: () => shift,
    setClock(now: string) {
      shift = Date.parse(now) - Date.now();
      return server.setClock(now);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
