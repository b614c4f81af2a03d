import type { Page } from 'playwright-core';
import { chooseFile, clickButton, clickTab, setNetworkAvailable } from '../../browser/pageActions';
import { enterAsHost } from '../enterAuction';
import { renderSampleImage } from '../sampleImages';
import type { Scene } from '../scene';

function chooseImage(page: Page, buttonName: string, buffer: Buffer) {
  return chooseFile(page, buttonName, { name: 'image.png', mimeType: 'image/png', buffer });
}

export const scenes: Scene[] = [
  {
    name: 'images',
    async runScene(context) {
      const { captureState } = context;
      const logo = await renderSampleImage(context.browser, 'logo');
      const portrait = await renderSampleImage(context.browser, 'portrait');
      const { page } = await enterAsHost(context, { status: 'draft' });
      await clickButton(page, /Harbour Hawks/);
      await clickButton(page, /^Edit team/);
      await chooseImage(page, 'Add logo', logo);
      await page.getByRole('button', { name: 'Remove logo' }).waitFor();
      await captureState(page, 'logo');
      await clickButton(page, 'Close');
      await clickTab(page, /Lots/);
      await clickButton(page, /^Arjun Mehta,/);
      await clickButton(page, 'Edit player');
      await chooseImage(page, 'Add photo', portrait);
      await clickButton(page, 'Remove photo');
      await captureState(page, 'remove-photo');
      await clickButton(page, 'Keep');
      await setNetworkAvailable(page, false);
      await captureState(page, 'offline');
      await setNetworkAvailable(page, true);
      for (const name of [
        'Close',
        'Open auction room',
        'Start auction',
        'Next player',
        'Bid 100 for Harbour Hawks',
      ]) {
        await clickButton(page, name);
      }
      await captureState(page, 'live');
    },
  },
];
