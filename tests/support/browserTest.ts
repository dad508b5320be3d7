import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import {WINDOW_SIZES, type WindowSizeName} from './windowSizes';

/** Firestore rejects this collection name. A test that injects it expects the crash report. */
export const INVALID_COLLECTION_NAME = '__invalid__';

function isUnexpectedCrashReport(text: string): boolean {
  return (
    text.startsWith('CrashReporter:') && !text.includes(INVALID_COLLECTION_NAME)
  );
}

interface OpenAppOptions extends Pick<
  BrowserContextOptions,
  'timezoneId' | 'locale' | 'reducedMotion'
> {
  /** Starts the app signed in as this user. */
  user?: {email: string};
  /** Starts the app with this team open. */
  teamId?: string;
  windowSize?: WindowSizeName;
  /** Further query parameters for the preview. */
  parameters?: Record<string, string>;
}

/** Opens the preview on a device of its own. */
export type OpenApp = (options?: OpenAppOptions) => Promise<Page>;

/** Playwright's `test` with `openApp`. An uncaught or crash-reported error in a page fails the test. */
export const test = baseTest.extend<{openApp: OpenApp}>({
  async openApp({browser}, provideFixture) {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await provideFixture(
      async ({
        user,
        teamId,
        windowSize = 'tablet',
        parameters,
        ...contextOptions
      } = {}) => {
        const context = await browser.newContext({
          viewport: WINDOW_SIZES[windowSize],
          reducedMotion: 'reduce',
          ...contextOptions,
        });
        contexts.push(context);
        const page = await context.newPage();
        page.on('pageerror', error =>
          pageErrors.push(error.stack ?? error.message),
        );
        page.on('console', message => {
          if (isUnexpectedCrashReport(message.text())) {
            pageErrors.push(message.text());
          }
        });
        await page.goto(
          `/?${new URLSearchParams({...(user && {email: user.email}), ...(teamId && {teamId}), ...parameters})}`,
        );
        return page;
      },
    );

    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export {expect};
