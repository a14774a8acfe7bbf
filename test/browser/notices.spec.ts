import { expect } from '@playwright/test';
import { getButton, getVisibleText, openApp, test } from '../support/browser-test.ts';
import { openConsole } from '../support/console.ts';

test.use({ viewport: { width: 1280, height: 844 } });

test('a notice published in the console is readable signed out and offline', async ({
  page,
  server,
}) => {
  await openConsole(page, server, 'admin', '/notices');
  await getButton(page, '공지 작성').click();
  await page.getByRole('textbox', { name: /^제목/ }).fill('점검 안내');
  await page.getByRole('textbox', { name: /^본문/ }).fill('새벽에 서버를 점검합니다.');
  await getButton(page, '게시하기').click();
  await expect(page.getByRole('cell', { name: '점검 안내' })).toBeVisible();

  await openApp(page, server, '/notices');
  await expect(getButton(page, /점검 안내/)).toBeVisible();
  await page.context().setOffline(true);
  await getButton(page, /점검 안내/).click();

  await expect(getVisibleText(page, '새벽에 서버를 점검합니다.')).toBeVisible();
  await expect(getVisibleText(page, /Last updated/)).toBeVisible();
});

test('sign-up opens once an admin follows the setup list and publishes the terms', async ({
  page,
  server,
}) => {
  await openApp(page, server, '/sign-up');
  await expect(getVisibleText(page, 'Sign-up is not open yet')).toBeVisible();

  await openConsole(page, server, 'admin');
  await page.getByRole('link', { name: '약관 게시' }).click();
  for (const kind of ['서비스 이용약관', '개인정보 수집·이용']) {
    await getButton(page, '새 버전 게시').click();
    await page.getByRole('combobox', { name: '종류' }).click();
    await page.getByRole('option', { name: kind }).click();
    await page.getByRole('textbox', { name: /^제목/ }).fill(kind);
    await page.getByRole('textbox', { name: /^본문/ }).fill('제1조 (목적)');
    await getButton(page, '게시하기').click();
    await expect(page.getByRole('link', { name: kind })).toBeVisible();
  }

  await openApp(page, server, '/sign-up');
  await getButton(page, 'Read: 서비스 이용약관').click();
  await expect(getVisibleText(page, '제1조 (목적)')).toBeVisible();
});

test('Escape does not discard a notice that is being written', async ({ page, server }) => {
  await openConsole(page, server, 'admin', '/notices');
  await getButton(page, '공지 작성').click();
  const titleInput = page.getByRole('textbox', { name: /^제목/ });
  await titleInput.fill('점검 안내');

  await titleInput.press('Escape');

  await expect(titleInput).toHaveValue('점검 안내');
});
