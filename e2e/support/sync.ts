import type { Page } from '@playwright/test';

import { buildPlot, buildProductLine, buildTreatment } from '../../test/factories';
import { pullRecords } from './accounts';
import { API_URL } from './environment';

export const ALL_SENT = 'wszystko wysłane';

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: typeof name === 'string' });
}

export function getRow(page, title) {
  return getButton(page, new RegExp(`^${title}`));
}

export async function pullNotes(account) {
  return (await pullRecords(account)).entries.map(({ notes }) => notes).sort();
}

export function getSyncIndicator(page: Page, status: string) {
  return page.getByRole('button', { name: `Synchronizacja: ${status}` });
}

export async function startEntry(page: Page, type: 'Zabieg' | 'Notatka') {
  await page
    .getByRole('button', { name: /^Dodaj (pierwszy )?wpis$/ })
    .first()
    .click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${type}`) })
    .click();
}

/** Starts and ends on the Journal. */
export async function addNote(page: Page, text: string) {
  await startEntry(page, 'Notatka');
  await page.getByRole('textbox', { name: 'Treść notatki' }).fill(text);
  await page.getByRole('button', { name: 'Zapisz notatkę' }).click();
  await page.getByRole('heading', { name: 'Dziennik', exact: true }).waitFor();
}

/** Answers each PUT whose body contains `text` with a 422, which the editors never provoke. */
export async function refuseWrites(page: Page, text: string) {
  await page.route(`${API_URL}/**`, (route) =>
    route.request().postData()?.includes(text)
      ? route.fulfill({ status: 422, json: { code: 'validation_failed', message: 'Injected' } })
      : route.fallback(),
  );
}

export function buildSprayedPlot() {
  const plot = buildPlot();
  const productLines = [buildProductLine({ dose: '0.2' })];
  const spray = buildTreatment([plot], { productLines }, { date: '2026-05-13T04:15:00.000Z' });
  return { plot, spray, records: { plots: [plot], entries: [spray] } };
}
