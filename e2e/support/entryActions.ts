/** Creates entries through the Polish UI. Each `add` function starts on the Journal. */
import type { Page } from '@playwright/test';

type EntryTypeName = 'Zabieg' | 'Praca polowa' | 'Zbiór' | 'Notatka';

export async function openEntryEditor(page: Page, typeName: EntryTypeName) {
  await page
    .getByRole('button', { name: /^Dodaj (pierwszy )?wpis$/ })
    .first()
    .click();
  await page.getByRole('dialog').getByRole('button', { name: typeName, exact: true }).click();
}

/** The plot and the product must be among the editor's chips. */
export async function fillTreatment(
  page: Page,
  plotName: string,
  productName: string,
  dose = '0,2',
) {
  await page.getByRole('checkbox', { name: plotName }).click();
  await page.getByRole('button', { name: productName, exact: true }).click();
  await page.getByRole('textbox', { name: `Dawka: ${productName}` }).fill(dose);
}

export async function addTreatment(
  page: Page,
  plotName: string,
  productName: string,
  dose?: string,
) {
  await openEntryEditor(page, 'Zabieg');
  await fillTreatment(page, plotName, productName, dose);
  await page.getByRole('button', { name: 'Zapisz zabieg' }).click();
}

export async function addFieldWork(page: Page, plotName: string) {
  await openEntryEditor(page, 'Praca polowa');
  await page.getByRole('checkbox', { name: plotName }).click();
  await page.getByRole('button', { name: 'Zapisz pracę' }).click();
}

export async function addHarvest(page: Page, plotName: string, quantity = '1200') {
  await openEntryEditor(page, 'Zbiór');
  await page.getByRole('checkbox', { name: plotName }).click();
  await page.getByRole('textbox', { name: 'Ilość' }).fill(quantity);
  await page.getByRole('button', { name: 'Zapisz zbiór' }).click();
}

export async function addNote(page: Page, text: string) {
  await openEntryEditor(page, 'Notatka');
  await page.getByRole('textbox', { name: 'Treść notatki' }).fill(text);
  await page.getByRole('button', { name: 'Zapisz notatkę' }).click();
}
