import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { useRecordsStore } from '@/src/stores/records';
import { buildPlot, buildProductLine, buildTreatment } from '@/test/factories';
import { renderApp } from '@/test/renderApp';

const SEASON = new Date().getFullYear();
const DATE = `${SEASON}-01-02T08:00:00.000Z`;
const plot = buildPlot({ parcelIds: ['141201_1.0001.1867/2'] });

function buildSpray(detail = {}) {
  return buildTreatment([plot], detail, { date: DATE });
}

function renderExport({ entries = [buildSpray()], ...options } = {}) {
  return renderApp({ url: '/export', records: { plots: [plot], entries }, ...options });
}

function pressExport() {
  fireEvent.press(screen.getByRole('button', { name: 'Utwórz i udostępnij' }));
}

test('a hobby account is not offered the statutory record', async () => {
  await renderExport({ profile: { userType: 'hobby' } });

  expect(screen.getByRole('radio', { name: /Cały dziennik/ })).toBeChecked();
  expect(screen.queryByText('Ewidencja zabiegów')).toBeNull();
});

test('shares the record as an Excel file', async () => {
  const { services } = await renderExport();

  pressExport();

  await waitFor(() =>
    expect(services.fileSharing.sharedFiles).toMatchObject([{ name: `ewidencja-${SEASON}.xlsx` }]),
  );
});

test('hands the PDF to the printing service', async () => {
  const { services } = await renderExport();

  fireEvent.press(screen.getByRole('radio', { name: 'PDF' }));
  pressExport();

  await waitFor(() => expect(services.printing.printedDocuments[0].html).toContain('Score 250 EC'));
});

test('an empty range is reported and cannot be exported', async () => {
  await renderExport();

  fireEvent.press(screen.getByRole('radio', { name: `Sezon ${SEASON - 1}` }));

  expect(screen.getByText('Brak wpisów w tym okresie')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Utwórz i udostępnij' })).toBeDisabled();
});

test('a partly loaded journal cannot be exported', async () => {
  await renderExport();

  act(() => useRecordsStore.setState({ areEntriesLoaded: false }));

  expect(screen.getByRole('button', { name: 'Utwórz i udostępnij' })).toBeDisabled();
});

test('a missing water rate opens the editor of its treatment', async () => {
  const productLines = [buildProductLine({ doseUnit: 'ml/100l' })];
  const spray = buildSpray({ waterLHa: null, productLines });
  await renderExport({ entries: [spray] });

  await act(async () => fireEvent.press(screen.getByRole('button', { name: /Brak ilości wody/ })));

  expect(screen).toHavePathname(`/entries/${spray.id}/edit`);
});

test('a cancelled export shares nothing and can be started again', async () => {
  const { services } = await renderExport({
    entries: Array.from({ length: 100 }, () => buildSpray()),
  });
  await act(async () => pressExport());

  fireEvent.press(screen.getByRole('button', { name: 'Anuluj' }));
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(services.fileSharing.sharedFiles).toEqual([]);
  expect(screen.getByRole('button', { name: 'Utwórz i udostępnij' })).toBeEnabled();
});

test('a failure to share is explained', async () => {
  const fileSharing = {
    method: 'shareSheet',
    shareFile: () => Promise.reject(new Error('ENOSPC')),
  };
  await renderExport({ services: { fileSharing } });

  pressExport();

  expect(await screen.findByText(/Nie udało się utworzyć pliku/)).toBeOnTheScreen();
});
