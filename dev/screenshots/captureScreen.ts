import type {Page} from '@playwright/test';
import {PORTS} from '../config';
import {INVALID_COLLECTION_NAME} from '../../tests/support/browserTest';
import {pressButton, waitForText} from '../../tests/support/pageActions';
import {
  WINDOW_SIZES,
  type WindowSizeName,
} from '../../tests/support/windowSizes';

const DEFAULT_SIZE_NAMES: WindowSizeName[] = [
  'tablet',
  'tabletPortrait',
  'phone',
];

export const ALL_SIZE_NAMES: WindowSizeName[] = [
  ...DEFAULT_SIZE_NAMES,
  'phoneLandscape',
];

/** Covers a sheet's transition and a list's measuring passes after a resize. */
const LAYOUT_DELAY_MS = 400;

/** Saves the page at each size as `build/screenshots/<screen>--<state>--<width>x<height>.png`. */
export async function captureScreen(
  page: Page,
  screenName: string,
  stateName: string,
  sizeNames = DEFAULT_SIZE_NAMES,
): Promise<void> {
  const initialSize = page.viewportSize() ?? WINDOW_SIZES.tablet;
  for (const sizeName of sizeNames) {
    const {width, height} = WINDOW_SIZES[sizeName];
    await page.setViewportSize({width, height});
    await page.evaluate(
      'document.fonts.ready.then(() => new Promise(requestAnimationFrame))',
    );
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({
      path: `build/screenshots/${screenName}--${stateName}--${width}x${height}.png`,
    });
  }
  await page.setViewportSize(initialSize);
}

/** Leaves the page's further requests to an emulator unanswered, which holds a loading or saving state. */
export async function suspendRequests(
  page: Page,
  emulatorName: 'auth' | 'firestore' | 'functions',
): Promise<void> {
  await page.route(
    url => url.port === String(PORTS[emulatorName]),
    () => {},
  );
}

/** Submits a valid form while offline, and then to a server that does not answer. */
export async function captureSubmitStates(
  page: Page,
  screenName: string,
  submitButtonName = 'Save',
): Promise<void> {
  await page.context().setOffline(true);
  await pressButton(page, submitButtonName);
  await waitForText(page, 'Internet connection required.');
  await captureScreen(page, screenName, 'offline');

  const probeResponse = page.waitForResponse(
    response => response.request().method() === 'HEAD',
  );
  await page.context().setOffline(false);
  await probeResponse;
  await suspendRequests(page, 'functions');
  await pressButton(page, submitButtonName);
  await captureScreen(page, screenName, 'saving');
}

/** Reloads the page with its reads of one collection sent to a name that the server rejects. */
export async function failQueries(
  page: Page,
  collectionName: string,
): Promise<void> {
  const namePattern = new RegExp(
    `(?<=%22|%2F)${collectionName}(?=%22|%2F)`,
    'g',
  );
  await page.route('**/Listen/channel?*', route =>
    route.continue({
      postData: route
        .request()
        .postData()
        ?.replace(namePattern, INVALID_COLLECTION_NAME),
    }),
  );
  await page.reload();
}
