import type { Browser, ConsoleMessage, Page, Route } from 'playwright-core';
import { getEmulatorAddress, LOOPBACK_HOST } from '../emulators/emulatorAddress';
import type { TestAccount } from '../fixtures/testAccounts';
import { METRO_PORTS } from '../startMetro';

/** The first request makes Metro build the whole bundle. */
const BUNDLE_TIMEOUT_MS = 300_000;

export const DEVICES = {
  smallPhone: { width: 360, height: 640, insets: { top: 24, bottom: 0 } },
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 24 } },
  largeTextPhone: { width: 390, height: 844, insets: { top: 47, bottom: 24 } },
  tabletPortrait: { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
  tabletLandscape: { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
};
export type DeviceName = keyof typeof DEVICES;

interface PreviewPageOptions {
  /** Signs in as this account. Without one, the page stays on Sign-in. */
  account?: TestAccount;
  device?: DeviceName;
  previewUrl?: string;
  /** Receives each console error, console warning and uncaught exception. */
  onProblem?(message: string): void;
}

/** Chromium itself logs each 4xx response, which is how an emulator answers a refused request. */
function isProblem(message: ConsoleMessage): boolean {
  const { host, ports } = getEmulatorAddress();
  const isRefusedRequest =
    /status of 4\d\d/.test(message.text()) &&
    Object.values(ports).some(port => message.location().url.includes(`${host}:${port}/`));
  return ['error', 'warning'].includes(message.type()) && !isRefusedRequest;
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

/** Tells the page that the network went away or came back. */
export async function setNetworkAvailable(page: Page, isAvailable: boolean): Promise<void> {
  await page.evaluate(`window.dispatchEvent(new Event('${isAvailable ? 'online' : 'offline'}'))`);
}

/** Opens the preview as a new device of the given size, with that device's safe areas. */
export async function openPreview(
  browser: Browser,
  options: PreviewPageOptions = {},
): Promise<Page> {
  const {
    account,
    device = 'phone',
    previewUrl = `http://${LOOPBACK_HOST}:${METRO_PORTS.preview}`,
    onProblem = console.error,
  } = options;
  const { insets, ...viewport } = DEVICES[device];
  const page = await browser.newPage({ viewport, permissions: ['clipboard-write'] });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

  page.on('pageerror', error => onProblem(error.stack ?? error.message));
  page.on('console', message => {
    if (isProblem(message)) onProblem(message.text());
  });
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
