import fs from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import { launchBrowser } from '../browser/launchBrowser';
import { openPreview, type DeviceName } from '../browser/openPreview';
import { runWithEmulators } from '../emulators/startEmulators';
import { findFreePort } from '../prerequisites';
import { runScript, UsageError } from '../runScript';
import { startMetro } from '../startMetro';
import type { Scene } from './scene';

const USAGE =
  'Usage: npm run -s capture-screenshots -- <outputDirectory> [--scene <prefix>] [--device <name>] [--preview-url <url>]';
const ANIMATION_SETTLE_MS = 900;

interface CaptureRun {
  browser: Browser;
  previewUrl: string;
  outputDirectory: string;
}

/** Every module in scenes/ exports `scenes`. */
async function loadScenes(): Promise<Scene[]> {
  const directory = path.join(__dirname, 'scenes');
  const fileNames = await fs.readdir(directory);
  return fileNames.flatMap(fileName => require(path.join(directory, fileName)).scenes);
}

/** Resolves to the console errors, console warnings and failures of one run of `scene`. */
async function captureScene(run: CaptureRun, scene: Scene, device: DeviceName): Promise<string[]> {
  const { browser, previewUrl, outputDirectory } = run;
  const problems: string[] = [];
  const reportProblem = (message: string) =>
    problems.push(`${scene.name} on ${device}: ${message}`);
  const getFilePath = (stateName: string) =>
    path.join(outputDirectory, `${scene.name}-${stateName}-${device}.png`);
  try {
    await scene.runScene({
      browser,
      device,
      reportProblem,
      openApp: account =>
        openPreview(browser, { account, device, previewUrl, onProblem: reportProblem }),
      async captureState(page, stateName) {
        await page.waitForTimeout(ANIMATION_SETTLE_MS);
        await page.screenshot({ path: getFilePath(stateName) });
        console.log(getFilePath(stateName));
      },
    });
  } catch (error) {
    reportProblem(String(error));
    await browser
      .contexts()
      .at(-1)
      ?.pages()[0]
      ?.screenshot({ path: getFilePath('failure') });
  }
  await Promise.all(browser.contexts().map(context => context.close()));
  return problems;
}

async function main() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      scene: { type: 'string' },
      device: { type: 'string' },
      'preview-url': { type: 'string' },
    },
  });
  const [outputDirectory] = positionals;
  if (!outputDirectory) throw new UsageError(USAGE);
  const sceneRuns = (await loadScenes())
    .filter(scene => scene.name.startsWith(values.scene ?? ''))
    .flatMap(scene => (scene.devices ?? ['phone' as const]).map(device => ({ scene, device })))
    .filter(({ device }) => device === (values.device ?? device));
  if (sceneRuns.length === 0) throw new UsageError(`No scene matches the options.\n${USAGE}`);

  const browser = await launchBrowser();
  const problems: string[] = [];
  await runWithEmulators(async () => {
    const previewUrl = values['preview-url'] ?? (await startMetro('preview', await findFreePort()));
    for (const { scene, device } of sceneRuns) {
      problems.push(
        ...(await captureScene({ browser, previewUrl, outputDirectory }, scene, device)),
      );
    }
  }).finally(() => browser.close());
  if (problems.length > 0) throw new UsageError([...new Set(problems)].join('\n'));
}

runScript(main);
