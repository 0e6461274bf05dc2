import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { API_URL, WEB_BUILD_DIRECTORY } from './support/environment';
import { createAccount, expect, openApp, test as base } from './support/fixtures';
import { addNote, buildSprayedPlot, startEntry } from './support/sync';

const test = base.extend({
  serviceWorkers: 'allow',
  /** A private copy of the web build with a service worker, on a port of its own. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  site: async ({}, provideFixture, testInfo) => {
    const directory = testInfo.outputPath('site');
    const pagePath = path.join(directory, 'index.html');
    cpSync(WEB_BUILD_DIRECTORY, directory, { recursive: true });
    const originalPage = readFileSync(pagePath, 'utf8');
    const publishRelease = (name) => {
      writeFileSync(pagePath, originalPage.replace('<html', `<html data-release="${name}"`));
      execFileSync('npx', ['tsx', 'scripts/buildServiceWorker.ts', directory]);
    };
    publishRelease('first');
    const server = createServer(sirv(directory, { single: true, dev: true }));
    await new Promise((resolve) => server.listen(0, 'localhost', resolve));
    const stop = () => server.close().closeAllConnections();
    await provideFixture({
      url: `http://localhost:${server.address().port}`,
      publishRelease,
      stop,
    });
    stop();
    rmSync(directory, { recursive: true });
  },
  baseURL: ({ site }, provideFixture) => provideFixture(site.url),
});

test.beforeEach(async ({ page }) => {
  await openApp(page, await createAccount({ records: buildSprayedPlot().records }));
  await page.waitForFunction(() => navigator.serviceWorker.controller);
});

async function downloadRelease(page) {
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect
    .poll(() => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting)))
    .toBe(true);
}

test('opens the journal, the plots and the calculator offline', async ({ page, context, site }) => {
  site.stop();
  await context.setOffline(true);
  await addNote(page, 'Bez zasięgu');

  for (const [route, expectedText] of [
    ['/', 'Score 250 EC'],
    ['/', 'Bez zasięgu'],
    ['/fields', 'Sad za domem'],
    ['/calculator', 'Kalkulator oprysku'],
  ]) {
    await page.goto(route);
    await expect(page.getByText(expectedText).last()).toBeVisible();
  }
});

test('caches no API response', async ({ page }) => {
  await page.reload();
  await page.waitForResponse(`${API_URL}/sync*`);

  const cachedOrigins = await page.evaluate(async () => {
    const openCaches = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(openCaches.map((cache) => cache.keys()));
    return [...new Set(requests.flat().map(({ url }) => new URL(url).origin))];
  });

  expect(cachedOrigins).toEqual([new URL(page.url()).origin]);
});

test('keeps a form being typed, and applies a release at the next tab switch', async ({
  page,
  site,
}) => {
  await startEntry(page, 'Notatka');
  await page.getByRole('textbox', { name: 'Treść notatki' }).fill('W trakcie pisania');
  site.publishRelease('second');
  await downloadRelease(page);
  await page.getByRole('button', { name: 'Zapisz notatkę' }).click();
  await expect(page.getByRole('button', { name: /^W trakcie pisania/ })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('data-release', 'first');

  await page.getByRole('tab', { name: 'Pola' }).click();

  await expect(page.locator('html')).toHaveAttribute('data-release', 'second');
  await expect(page).toHaveURL('/fields');
});

test('applies a downloaded release at the next launch', async ({ page, site }) => {
  site.publishRelease('second');
  await downloadRelease(page);

  await page.reload();

  await expect(page.locator('html')).toHaveAttribute('data-release', 'second');
});
