import { detect as detectPort } from 'detect-port';
import which from 'which';
import { UsageError } from './runScript';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** The path of the first of `commands` that is installed. */
export function requireProgram(commands: string[], remedy: string): string {
  const programPath = commands.map(command => which.sync(command, { nothrow: true })).find(Boolean);
  if (!programPath) throw new UsageError(`"${commands[0]}" was not found on PATH. ${remedy}`);
  return programPath;
}

export function requireFirebaseCli(): string {
  requireProgram(['java'], 'Install Java 17 or later: the Firestore emulator runs on it.');
  return requireProgram(['firebase'], 'Install the Firebase CLI: npm install -g firebase-tools@14');
}

export function requireChromium(): string {
  const { CHROMIUM_PATH } = process.env;
  return requireProgram(
    CHROMIUM_PATH ? [CHROMIUM_PATH] : CHROMIUM_COMMANDS,
    'Install Chromium, or set CHROMIUM_PATH to its executable.',
  );
}

export async function requireFreePorts(portsByName: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(portsByName)) {
    if ((await detectPort(port)) !== port) {
      throw new UsageError(
        `Port ${port} (${name}) is in use. Stop the process that listens on it.`,
      );
    }
  }
}

export function findFreePort(): Promise<number> {
  return detectPort(0);
}
