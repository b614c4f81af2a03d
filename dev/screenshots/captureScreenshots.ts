import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { mapAsync, sum } from 'es-toolkit';
import { runWithEmulators } from '../emulators/startEmulators';
import { parseArguments } from '../parseArguments';
import { findFreePort, requireChromium } from '../prerequisites';
import { runScript, UsageError } from '../runScript';
import { startMetro } from '../startMetro';
import { captureScene } from './captureScene';
import type { Scene } from './scene';

const USAGE =
  'Usage: npm run -s capture-screenshots -- <outputDirectory> [--scene <prefix>] [--device <name>] [--preview-url <url>]';
const MAX_CONCURRENCY = 3;

/** Every module in scenes/ exports `scenes`. */
async function loadScenes(): Promise<Scene[]> {
  const directory = path.join(__dirname, 'scenes');
  const fileNames = await fs.readdir(directory);
  return fileNames.flatMap(fileName => require(path.join(directory, fileName)).scenes);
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

  const problemCounts = await runWithEmulators(async () => {
    const previewUrl = values['preview-url'] ?? (await startMetro('preview', await findFreePort()));
    return mapAsync(sceneRuns, run => captureScene({ ...run, previewUrl, outputDirectory }), {
      concurrency: Math.min(MAX_CONCURRENCY, os.availableParallelism()),
    });
  });
  const problemCount = sum(problemCounts);
  if (problemCount > 0)
    throw new UsageError(`The scenes logged problemCount=${problemCount} errors and warnings.`);
}

runScript(main);
