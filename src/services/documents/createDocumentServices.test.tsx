import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createDocumentServices } from './createDocumentServices';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { fileSharing, printing } = createDocumentServices();

function getLastSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

test('writes the content under its name before opening the share sheet', async () => {
  await fileSharing.shareFile({ name: 'ewidencja.csv', mimeType: 'text/csv', content: 'Lp.;Data' });

  expect(getLastSharedFile().name).toBe('ewidencja.csv');
  expect(await getLastSharedFile().text()).toBe('Lp.;Data');
});

test('deletes the previous export', async () => {
  await fileSharing.shareFile({ name: 'first.csv', mimeType: 'text/csv', content: '1' });
  const firstFile = getLastSharedFile();

  await fileSharing.shareFile({ name: 'second.csv', mimeType: 'text/csv', content: '2' });

  expect(firstFile.exists).toBe(false);
});

test('shares the printed PDF under the name of the document', async () => {
  const printedFile = new File(Paths.cache, '0f3a.pdf');
  printedFile.create();
  printedFile.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: printedFile.uri });

  await printing.exportPdf({ name: 'ewidencja.pdf', html: '<p>Lp.</p>' });

  expect(getLastSharedFile().name).toBe('ewidencja.pdf');
  expect(await getLastSharedFile().text()).toBe('%PDF');
});
