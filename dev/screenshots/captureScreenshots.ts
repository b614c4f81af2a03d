import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { flatMapAsync } from 'es-toolkit';
import { runWithEmulators } from '../emulators/startEmulators';
import { parseArguments } from '../parseArguments';
import { findFreePort, requireChromium } from '../prerequisites';
import { runScript, UsageError } from '../runScript';
import { startMetro } from '../startMetro';
import { captureScene, type SceneRun } from './captureScene';
import type { Scene } from './scene';

const USAGE =
  'Usage: npm run -s capture-screenshots -- <outputDirectory> [--scene <prefix>] [--device <name>] [--preview-url <url>]';
const MAX_CONCURRENCY = 3;
const SERVER_ERROR_PATTERN = /\[500\]|status of 500/;

/** Every module in scenes/ exports `scenes`. */
async function loadScenes(): Promise<Scene[]> {
  const directory = path.join(__dirname, 'scenes');
  const fileNames = await fs.readdir(directory);
  return fileNames.flatMap(fileName => require(path.join(directory, fileName)).scenes);
}

/**
 * The Firestore emulator can fail a commit while another scene closes a listener, so a scene that
 * receives status 500 runs once more.
 */
async function captureWithRetry(run: SceneRun): Promise<string[]> {
  const problems = await captureScene(run);
  if (!problems.some(problem => SERVER_ERROR_PATTERN.test(problem))) return problems;
  console.error(`Retrying scene=${run.scene.name} on device=${run.device}`);
  return captureScene(run);
}

async function main() {
  const { positionals, values } = parseArguments(USAGE, {
    scene: { type: 'string' },
    device: { type: 'string' },
    'preview-url': { type: 'string' },
  });
  const [outputDirectory] = positionals;
  if (!outputDirectory) throw new UsageError(USAGE);
  const sceneRuns = (await loadScenes())
    .filter(scene => scene.name.startsWith(values.scene ?? ''))
    .flatMap(scene => (scene.devices ?? ['phone' as const]).map(device => ({ scene, device })))
    .filter(({ device }) => device === (values.device ?? device));
  if (sceneRuns.length === 0) throw new UsageError(`No scene matches the options.\n${USAGE}`);
  requireChromium();

  const problems = await runWithEmulators(async () => {
    const previewUrl = values['preview-url'] ?? (await startMetro('preview', await findFreePort()));
    return flatMapAsync(
      sceneRuns,
      run => captureWithRetry({ ...run, previewUrl, outputDirectory }),
      {
        concurrency: Math.min(MAX_CONCURRENCY, os.availableParallelism()),
      },
    );
  });
  if (problems.length > 0) throw new UsageError(`Failed with problemCount=${problems.length}.`);
}

runScript(main);
