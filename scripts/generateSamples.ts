/** Writes docs/samples from the demo farm of a running `npm run dev:server`, with the app's code. */
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '@/e2e/support/environment';
import { client } from '@/src/api/generated/client.gen';
import { pullChanges, requestSignInCode, verifySignInCode } from '@/src/api/generated/sdk.gen';
import { getToday, getYear } from '@/src/core/dates';
import { compareEntries } from '@/src/domain/entries';
import type { ExportRecords } from '@/src/domain/export/scope';
import { createExportDocument, EXPORT_FORMATS } from '@/src/features/export/createExportDocument';

const API_URL = `http://localhost:${process.env.API_PORT ?? '8000'}`;
const DEMO_EMAIL = 'pro@example.com';
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../docs/samples');

async function signIn(email: string): Promise<{ farmName: string | null }> {
  client.setConfig({ baseURL: API_URL });
  await requestSignInCode({ body: { email } });
  const mailbox = await client.instance.get<{ code: string }>(`${API_URL}/dev/mailbox`, {
    params: { email },
  });
  const { data } = await verifySignInCode({ body: { email, code: mailbox.data.code } });
  client.setConfig({ auth: data.token });
  return { farmName: data.profile?.farmName ?? null };
}

async function pullRecords(): Promise<ExportRecords> {
  const pages = [(await pullChanges()).data];
  for (let page = pages[0]; page?.hasMore; page = pages.at(-1)) {
    pages.push((await pullChanges({ query: { since: page.nextSince } })).data);
  }
  const isLive = ({ deletedAt }: { deletedAt?: string | null }): boolean => !deletedAt;
  return {
    entries: pages.flatMap((page) => page.entries.filter(isLive)).sort(compareEntries),
    plots: pages.flatMap((page) => page.plots.filter(isLive)),
    products: pages.flatMap((page) => page.products.filter(isLive)),
    contractors: pages.flatMap((page) => page.contractors.filter(isLive)),
  };
}

async function renderPdf(html: string): Promise<Buffer> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true });
  } finally {
    await browser.close();
  }
}

async function generateSamples(): Promise<void> {
  const { farmName } = await signIn(DEMO_EMAIL);
  const records = await pullRecords();
  const today = getToday();
  const lastSeason = getYear(today) - 1;
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const format of EXPORT_FORMATS) {
    const document = await createExportDocument(records, {
      kind: 'statutory',
      fromDay: `${lastSeason}-01-01`,
      toDay: `${lastSeason}-12-31`,
      plotIds: [],
      format,
      farmName,
      language: 'pl',
      today,
    });
    const filePath = path.join(OUTPUT_DIRECTORY, `ewidencja.${format}`);
    await writeFile(
      filePath,
      'html' in document ? await renderPdf(document.html) : document.content,
    );
    console.log(`Wrote ${path.relative(process.cwd(), filePath)}`);
  }
}

generateSamples().catch((error: unknown) => {
  console.error(`Cannot write the samples. Is "npm run dev:server" running at ${API_URL}?`);
  console.error(String(error));
  process.exitCode = 1;
});
