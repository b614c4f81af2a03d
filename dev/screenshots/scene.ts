import type { Browser, Page } from 'playwright-core';
import type { DeviceName } from '../browser/devices';
import type { TestAccount } from '../fixtures/testAccounts';

export interface SceneContext {
  browser: Browser;
  device: DeviceName;
  /** Opens the app on `device`, signed in as `account` if one is given. */
  openApp(account?: TestAccount): Promise<Page>;
  /** Opens a web page on `device`. */
  openUrl(url: string): Promise<Page>;
  /** Waits for `expectedText` and for animations, and saves `<scene>-<stateName>-<device>.png`. */
  captureState(page: Page, stateName: string, expectedText?: string | RegExp): Promise<void>;
}

/** A script that captures some states. Scenes run concurrently, so each seeds its own data. */
export interface Scene {
  name: string;
  /** The scene runs once for each. Defaults to the phone. */
  devices?: DeviceName[];
  runScene(context: SceneContext): Promise<void>;
}
