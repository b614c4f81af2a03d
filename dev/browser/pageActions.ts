import type { Page } from 'playwright-core';

/** The app logs a request that `rejectRequests` rejects, and this marks that log as expected. */
export const INJECTED_ERROR_MESSAGE = 'injected failure';

export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  // A sheet is rendered after its screen, so the last match is the one on top.
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function clickTab(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('tab', { name }).last().click();
}

export function clickRadio(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('radio', { name }).click();
}

export async function chooseFile(
  page: Page,
  buttonName: string,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, buttonName),
  ]);
  await chooser.setFiles(file);
}

export function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Scrolls the list in the middle of a phone's screen, or in the left pane of a tablet's. */
export async function scrollContent(page: Page, distance: number): Promise<void> {
  await page.mouse.move(150, 400);
  await page.mouse.wheel(0, distance);
}

/** Dispatches the `online` or `offline` event, on which the app's network monitor relies. */
export async function setNetworkAvailable(page: Page, isAvailable: boolean): Promise<void> {
  await page.evaluate(`window.dispatchEvent(new Event('${isAvailable ? 'online' : 'offline'}'))`);
}

/** Leaves every later request that matches `urlPattern` without a response. */
export async function stallRequests(page: Page, urlPattern: RegExp): Promise<void> {
  await page.route(urlPattern, () => {});
}

/** Answers every later request that matches `urlPattern` with status 400 and `message`. */
export async function rejectRequests(
  page: Page,
  urlPattern: RegExp,
  message = INJECTED_ERROR_MESSAGE,
) {
  await page.route(urlPattern, route =>
    route.fulfill({ status: 400, json: { error: { status: 'INTERNAL', message } } }),
  );
}
