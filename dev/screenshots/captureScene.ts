import path from 'node:path';
import type { Page } from 'playwright-core';
import type { DeviceName } from '../browser/devices';
import { launchBrowser } from '../browser/launchBrowser';
import { openDevicePage } from '../browser/openDevicePage';
import { openPreview } from '../browser/openPreview';
import { waitForText } from '../browser/pageActions';
import type { Scene } from './scene';

const ANIMATION_DURATION_MS = 900;

export interface SceneRun {
  scene: Scene;
  device: DeviceName;
  previewUrl: string;
  outputDirectory: string;
}

/** Runs a scene in a new browser. Prints its errors and warnings, and resolves to them. */
export async function captureScene(run: SceneRun): Promise<string[]> {
  const { scene, device, previewUrl, outputDirectory } = run;
  const problems = new Set<string>();
  const onProblem = (message: string) => problems.add(`${scene.name} on ${device}: ${message}`);

  async function saveScreenshot(page: Page, stateName: string) {
    const filePath = path.join(outputDirectory, `${scene.name}-${stateName}-${device}.png`);
    await page.screenshot({ path: filePath });
    console.log(filePath);
  }

  const browser = await launchBrowser();
  try {
    await scene.runScene({
      browser,
      device,
      openApp: account => openPreview(browser, { account, device, previewUrl, onProblem }),
      async openUrl(url) {
        const page = await openDevicePage(browser, { device, onProblem });
        await page.goto(url);
        return page;
      },
      async captureState(page, stateName, expectedText) {
        if (expectedText) await waitForText(page, expectedText);
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        await saveScreenshot(page, stateName);
      },
    });
  } catch (error) {
    onProblem(String(error));
    const lastPage = browser.contexts().at(-1)?.pages()[0];
    if (lastPage) await saveScreenshot(lastPage, 'failure');
  } finally {
    await browser.close();
  }
  problems.forEach(problem => console.error(problem));
  return [...problems];
}
