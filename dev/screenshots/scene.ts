import type { Browser, Page } from 'playwright-core';
import { DEVICES, type DeviceName } from '../browser/openPreview';
import type { TestAccount } from '../fixtures/testAccounts';

export const ALL_DEVICES = Object.keys(DEVICES) as DeviceName[];

export interface SceneContext {
  browser: Browser;
  device: DeviceName;
  /** Opens the app on `device`, signed in as `account` if one is given. */
  openApp(account?: TestAccount): Promise<Page>;
  /** Waits for animations to end, and saves `<scene>-<stateName>-<device>.png`. */
  captureState(page: Page, stateName: string): Promise<void>;
  /** Fails the run, for a console error on a page that `openApp` did not open. */
  reportProblem(message: string): void;
}

/** A walk through some screens. It seeds its own users and auctions, and runs once per device. */
export interface Scene {
  name: string;
  /** Defaults to the phone. */
  devices?: DeviceName[];
  runScene(context: SceneContext): Promise<void>;
}

export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  // A sheet is rendered after its screen, so the last match is the one on top.
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function clickTab(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('tab', { name }).last().click();
}
