import {expect, type Page} from '@playwright/test';
import {MINUTE_MS} from '../../domain/common/time';
import {enterText, pressButton, waitForText} from './pageActions';

/** Starts on Destinations. The dev YouTube server has one channel for each `channelName`. */
export async function connectYouTubeChannel(page: Page, channelName: string) {
  const [consentPage] = await Promise.all([
    page.context().waitForEvent('page'),
    pressButton(page, 'Connect YouTube'),
  ]);
  await enterText(consentPage, 'Channel name', channelName);
  await pressButton(consentPage, 'Allow');
  await waitForText(consentPage, 'YouTube is connected.');
  await consentPage.close();
}

export async function readElapsedSec(goLivePage: Page) {
  const text = await goLivePage.getByText(/^ON AIR/).innerText();
  const [, minutes, seconds] = /(\d+):(\d+)$/.exec(text) ?? [];
  return Number(minutes) * 60 + Number(seconds);
}

export function waitForElapsedSec(goLivePage: Page, elapsedSec: number) {
  return expect
    .poll(() => readElapsedSec(goLivePage), {timeout: MINUTE_MS})
    .toBeGreaterThanOrEqual(elapsedSec);
}

export async function stopStream(goLivePage: Page) {
  await pressButton(goLivePage, 'Stop');
  await pressButton(goLivePage, 'Stop stream');
}
