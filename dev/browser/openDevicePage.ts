import type { Browser, ConsoleMessage, Page } from 'playwright-core';
import { getEmulatorAddress } from '../emulators/emulatorAddress';
import { DEVICES, type DeviceName } from './devices';
import { INJECTED_ERROR_MESSAGE } from './pageActions';

/** Longer than the app's own timeouts, which are at most 30 s. */
const ACTION_TIMEOUT_MS = 60_000;
/** Offline, the Firestore SDK also requests a test image, which the big screen's policy blocks. */
const OFFLINE_LOG_PATTERN = /ERR_INTERNET_DISCONNECTED|cleardot\.gif/;

export interface DevicePageOptions {
  device: DeviceName;
  /** Receives each console error, console warning and uncaught exception. */
  onProblem(message: string): void;
}

/** Chromium itself logs each 4xx response, which is how an emulator answers a refused request. */
function isRefusedRequest(message: ConsoleMessage): boolean {
  const { host, ports } = getEmulatorAddress();
  return (
    /status of 4\d\d/.test(message.text()) &&
    Object.values(ports).some(port => message.location().url.includes(`${host}:${port}/`))
  );
}

function isProblem(message: ConsoleMessage): boolean {
  return (
    ['error', 'warning'].includes(message.type()) &&
    !isRefusedRequest(message) &&
    !message.text().includes(INJECTED_ERROR_MESSAGE) &&
    !OFFLINE_LOG_PATTERN.test(message.text())
  );
}

/** Opens a blank page with its own storage, and the viewport and safe areas of `device`. */
export async function openDevicePage(
  browser: Browser,
  { device, onProblem }: DevicePageOptions,
): Promise<Page> {
  const { insets, ...viewport } = DEVICES[device];
  const page = await browser.newPage({ viewport, permissions: ['clipboard-write'] });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

  page.on('pageerror', error => onProblem(error.stack ?? error.message));
  page.on('console', message => {
    if (isProblem(message)) onProblem(message.text());
  });
  return page;
}
