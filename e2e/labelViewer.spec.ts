/** Loads the page that the phone's WebView receives, with the bridge that the WebView injects. */
import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { buildViewerPage } from '../src/features/products/label/buildViewerPage';
import { expect, test } from './support/fixtures';

const pdfJsSources = ['pdf.worker.min.mjs', 'pdf.min.mjs'].map((name) =>
  readFileSync(require.resolve(`pdfjs-dist/legacy/build/${name}`), 'utf8'),
);

/** Prints A4 pages with embedded fonts and Polish letters. */
async function printLabel(page: Page, pageCount: number) {
  const pageHtml = '<h1 style="break-before: page">Okres karencji: jabłoń 14 dni</h1>';
  await page.setContent(pageHtml.repeat(pageCount));
  return page.pdf({ format: 'A4' });
}

async function openViewer(page: Page, pdf: Buffer) {
  const messages: string[] = [];
  await page.exposeFunction('recordMessage', (message: string) => messages.push(message));
  await page.evaluate('window.ReactNativeWebView = { postMessage: window.recordMessage }');
  await page.setContent(
    buildViewerPage({ pdfJsSources, pdfBase64: pdf.toString('base64'), backgroundColor: 'grey' }),
  );
  return messages;
}

function countDarkPixels(canvas: HTMLCanvasElement) {
  const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
  return data.filter((value, index) => index % 4 === 0 && value < 100 && data[index + 3] > 0)
    .length;
}

test('draws the PDF without a connection and reports that it is ready', async ({
  page,
  context,
}) => {
  await context.setOffline(true);

  const messages = await openViewer(page, await printLabel(page, 1));

  await expect.poll(() => page.locator('canvas').evaluate(countDarkPixels)).toBeGreaterThan(1000);
  await expect.poll(() => messages).toEqual(['label-ready']);
});

test("exposes the label's text to screen readers", async ({ page }) => {
  await openViewer(page, await printLabel(page, 1));

  await expect(page.getByRole('paragraph')).toHaveText('Okres karencji: jabłoń 14 dni');
});

test('holds bitmaps only for the pages near the viewport', async ({ page }) => {
  await openViewer(page, await printLabel(page, 30));
  const labelPages = page.locator('section');
  await expect(labelPages).toHaveCount(30);

  await labelPages.last().scrollIntoViewIfNeeded();

  await expect(labelPages.last().locator('canvas')).toBeVisible();
  await expect(labelPages.first().locator('canvas')).toHaveCount(0);
});

test('reports a failure for a file that is not a PDF', async ({ page }) => {
  const messages = await openViewer(page, Buffer.from('not a PDF'));

  await expect.poll(() => messages).toEqual(['label-failed']);
});
