import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { attempt, mapValues, once as callOnce } from 'es-toolkit';
import { context as createBuildContext } from 'esbuild';
import { getBundleOptions } from '../../functions/bundle';
import { findFreePort, requireFirebaseCli } from '../prerequisites';
import {
  ADDRESS_VARIABLE,
  LOOPBACK_HOST,
  PROJECT_ID,
  type EmulatorAddress,
} from './emulatorAddress';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Keeps the CLI and the Admin SDK off the network, and bounds the number of function workers. */
const EMULATOR_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  FUNCTIONS_EMULATOR_PARALLEL: '4',
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  CI: 'true',
};

interface EmulatorOptions {
  /** Defaults to free ports. */
  ports?: EmulatorAddress['ports'];
  /** Rebuilds the functions when their source changes. */
  isWatching?: boolean;
}

export interface RunningEmulators {
  address: EmulatorAddress;
  logPath: string;
  stopEmulators(): Promise<void>;
}

/** Writes a Firebase project of its own for each run, so that several runs can coexist. */
async function writeProject(runDirectory: string, ports: EmulatorAddress['ports']): Promise<void> {
  // The CLI starts these beside the three emulators that the app uses.
  const auxiliaryPorts = {
    hub: await findFreePort(),
    logging: await findFreePort(),
    eventarc: await findFreePort(),
    tasks: await findFreePort(),
  };
  const emulators = mapValues({ ...ports, ...auxiliaryPorts }, port => ({
    host: LOOPBACK_HOST,
    port,
  }));
  const configuration = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions', runtime: 'nodejs22' },
    emulators: {
      ...emulators,
      firestore: { ...emulators.firestore, websocketPort: await findFreePort() },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  await fs.writeFile(path.join(runDirectory, 'firebase.json'), JSON.stringify(configuration));
  await fs.mkdir(path.join(runDirectory, 'functions'));
  for (const entry of ['firestore.rules', 'node_modules', 'functions/package.json']) {
    await fs.symlink(path.join(PROJECT_ROOT, entry), path.join(runDirectory, entry));
  }
}

async function waitUntilReady(cliProcess: ChildProcessWithoutNullStreams): Promise<boolean> {
  return new Promise(resolve => {
    createInterface(cliProcess.stdout).on('line', line => {
      if (line.includes('All emulators ready')) resolve(true);
      if (line.includes('Failed to load function definition')) resolve(false);
    });
    cliProcess.on('close', () => resolve(false));
  });
}

/** Starts the Auth, Firestore and Functions emulators, and points `getEmulatorAddress` at them. */
export async function startEmulators(options: EmulatorOptions = {}): Promise<RunningEmulators> {
  const cliPath = requireFirebaseCli();
  const ports = options.ports ?? {
    auth: await findFreePort(),
    firestore: await findFreePort(),
    functions: await findFreePort(),
  };
  const address = { host: LOOPBACK_HOST, ports };
  const runDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'gavelday-'));
  await writeProject(runDirectory, ports);

  const bundler = await createBuildContext(
    getBundleOptions(
      path.join(__dirname, 'functionsEntry.ts'),
      path.join(runDirectory, 'functions'),
    ),
  );
  await bundler.rebuild();
  await (options.isWatching ? bundler.watch() : bundler.dispose());

  // The functions inherit this, and build the cast URL from it.
  process.env[ADDRESS_VARIABLE] = JSON.stringify(address);
  const cliProcess = spawn(
    cliPath,
    ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID],
    {
      cwd: runDirectory,
      env: { ...process.env, ...EMULATOR_ENVIRONMENT, TMPDIR: runDirectory },
      // Ctrl-C must reach the CLI only once: a second signal makes it abandon the Java process.
      detached: true,
    },
  );
  const exitPromise = once(cliProcess, 'exit');
  const logPath = path.join(runDirectory, 'emulators.log');
  const logStream = createWriteStream(logPath);
  cliProcess.stdout.pipe(logStream);
  cliProcess.stderr.pipe(logStream, { end: false });

  const interruptCli = callOnce(() => cliProcess.kill('SIGINT'));
  const stopEmulators = callOnce(async () => {
    interruptCli();
    await Promise.all([exitPromise, bundler.dispose()]);
    // Stopped while it reloads the functions, the CLI leaves a process behind in its group.
    attempt(() => process.kill(-Number(cliProcess.pid)));
    await fs.rm(runDirectory, { recursive: true, force: true });
  });
  process.once('exit', interruptCli);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () =>
      stopEmulators().finally(() => process.exit(128 + os.constants.signals[signal])),
    );
  }

  if (!(await waitUntilReady(cliProcess))) {
    const log = await fs.readFile(logPath, 'utf8');
    await stopEmulators();
    throw new Error(`The Firebase emulators did not start:\n${log}`);
  }
  return { address, logPath, stopEmulators };
}

/** Runs `task` with emulators of its own, unless a parent process has already started some. */
export async function runWithEmulators<Value>(task: () => Promise<Value>): Promise<Value> {
  const emulators = process.env[ADDRESS_VARIABLE] ? undefined : await startEmulators();
  try {
    return await task();
  } finally {
    await emulators?.stopEmulators();
  }
}
