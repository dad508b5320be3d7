import type {Page} from '@playwright/test';

/** Presses the last match, because a sheet follows the screen under it in the document. */
export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true}).last().click();
}

export function selectOption(page: Page, name: string | RegExp) {
  return page.getByRole('radio', {name, exact: true}).last().click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', {name}).click();
}

export function enterText(page: Page, name: string, text: string) {
  return page.getByRole('textbox', {name, exact: true}).fill(text);
}

export function waitForText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({visible: true}).first().waitFor();
}
