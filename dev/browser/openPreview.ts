import type { Browser, Page, Route } from 'playwright-core';
import { getEmulatorAddress } from '../emulators/emulatorAddress';
import type { TestAccount } from '../fixtures/testAccounts';
import { openDevicePage, type DevicePageOptions } from './openDevicePage';

/** The first request makes Metro build the whole bundle. */
const BUNDLE_TIMEOUT_MS = 300_000;

interface PreviewOptions extends DevicePageOptions {
  previewUrl: string;
  /** Signs in as this account. Without one, the page stays on Sign-in. */
  account?: TestAccount;
}

/** A browser has no system text size, so this applies AppText's largest scales to the stylesheet. */
async function enlargeText(route: Route): Promise<void> {
  const stylesheet = await (await route.fetch()).text();
  const body = stylesheet.replace(/(font-size|line-height): (\d+)px/g, (_match, property, size) => {
    const isDisplayText = Number(size) >= (property === 'font-size' ? 22 : 28);
    return `${property}: ${Number(size) * (isDisplayText ? 1.2 : 1.6)}px`;
  });
  await route.fulfill({ contentType: 'text/css', body });
}

/** Opens the browser preview of the app as a new device. */
export async function openPreview(browser: Browser, options: PreviewOptions): Promise<Page> {
  const { account, device, previewUrl } = options;
  const page = await openDevicePage(browser, options);
  if (device === 'largeTextPhone') await page.route('**/preview.css', enlargeText);
  await page.addInitScript(
    `window.previewOptions = ${JSON.stringify({ address: getEmulatorAddress(), account })}`,
  );
  await page.goto(previewUrl, { timeout: BUNDLE_TIMEOUT_MS });

  if (account) {
    await page.getByRole('button', { name: 'Continue with Google' }).click();
    await page.getByRole('heading', { name: 'My Auctions' }).waitFor();
  }
  return page;
}
