import {expect} from '@playwright/test';

export function getButton(page, name) {
  return page.getByRole('button', {name, exact: true});
}

export function getVisibleText(page, text) {
  return page.getByText(text, {exact: true}).filter({visible: true});
}

/** A row's accessible name starts with its title. */
export function getRow(page, title) {
  return page.getByRole('button', {name: title}).first();
}

export function pressButton(page, name) {
  return getButton(page, name).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', {name, exact: true}).click();
}

export function enterText(page, label, text) {
  return page.getByLabel(label, {exact: true}).fill(text);
}

export async function pickValue(page, label, value) {
  await pressButton(page, new RegExp(`^${label}, `));
  await page.getByTestId('date-time-picker').locator('input').fill(value);
  await pressButton(page, '확인');
}

export async function saveReviewUrl(page, platform, url) {
  await pressButton(page, `${platform} 링크 등록`);
  await enterText(page, '게시한 글의 링크', url);
  await pressButton(page, '저장');
  await expect(getButton(page, `${platform} 리뷰 열기`)).toBeVisible();
}

/** Starts and ends on Home. */
export async function waitUntilSynced(page) {
  await pressButton(page, '설정');
  await expect(page.getByText('모든 변경이 동기화됐어요')).toBeVisible();
  await pressButton(page, '뒤로');
}
