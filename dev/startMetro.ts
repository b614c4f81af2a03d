import { spawn } from 'node:child_process';
import path from 'node:path';
import { attemptAsync, delay } from 'es-toolkit';
import { LOOPBACK_HOST } from './emulators/emulatorAddress';

export const METRO_PORTS = { phone: 8081, preview: 8082 };
const METRO_COMMANDS = {
  phone: ['node_modules/.bin/react-native', 'start', '--no-interactive'],
  // Plain Metro, because React Native's server answers "/" with a page of its own.
  preview: ['node_modules/.bin/metro', 'serve', '--config', 'dev/preview/metro.config.js'],
};
const POLL_INTERVAL_MS = 250;

/** Starts a Metro server that ends with this process. Resolves to its URL once it listens. */
export async function startMetro(
  target: keyof typeof METRO_PORTS,
  port = METRO_PORTS[target],
): Promise<string> {
  const metroProcess = spawn(
    process.execPath,
    [...METRO_COMMANDS[target], '--host', LOOPBACK_HOST, '--port', String(port)],
    { cwd: path.resolve(__dirname, '..'), stdio: ['ignore', 'ignore', 'inherit'] },
  );
  process.once('exit', () => metroProcess.kill());

  const url = `http://${LOOPBACK_HOST}:${port}`;
  while (metroProcess.exitCode === null) {
    const [, response] = await attemptAsync(() => fetch(url));
    if (response) return url;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Metro for target=${target} ended with exitCode=${metroProcess.exitCode}`);
}
