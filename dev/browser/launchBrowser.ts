import { chromium, type Browser } from 'playwright-core';
import { requireChromium } from '../prerequisites';

/** Starts the installed Chromium without a window. */
export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: requireChromium(),
    args: ['--disable-gpu', '--disable-quic'],
  });
}
