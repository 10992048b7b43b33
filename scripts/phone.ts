// Serves on the local network and runs Expo's dev server. The app finds the server on the machine
// that it was loaded from, so it needs only the port.
import { spawn } from 'node:child_process';
import { PHONE_HELP } from './phoneHelp';

process.env.HOST ||= '0.0.0.0';
process.env.PORT ||= '3000';
const expoArguments = process.argv.splice(2).join(' ');
await import('./start');
console.log(PHONE_HELP);

spawn(`npx expo start ${expoArguments}`, {
  shell: true,
  stdio: 'inherit',
  cwd: 'mobile',
  env: { EXPO_PUBLIC_API_PORT: process.env.PORT, ...process.env, PORT: undefined },
}).on('exit', () => process.kill(process.pid, 'SIGTERM'));
