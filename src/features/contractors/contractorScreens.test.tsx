import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { getRecords } from '@/src/stores/records';
import { buildContractor, buildEntry } from '@/test/factories';
import { renderApp } from '@/test/renderApp';

const contractor = buildContractor({ name: 'Jan Kowalski', phone: '+48 600-100-200' });

async function saveContractor(phone) {
  await renderApp({ url: '/contractors/new' });
  fireEvent.changeText(screen.getByLabelText('Imię i nazwisko lub firma'), 'Jan Kowalski');
  fireEvent.changeText(screen.getByLabelText('Telefon'), phone);
  fireEvent.press(screen.getByRole('button', { name: 'Zapisz wykonawcę' }));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

test('saves a contractor with no phone number', async () => {
  await saveContractor('');

  expect(getRecords().contractors).toMatchObject([{ name: 'Jan Kowalski', phone: null }]);
});

test('shows an error for a phone number with letters', async () => {
  await saveContractor('600 sto');

  expect(screen.getByText('Wpisz numer telefonu, np. 600 100 200.')).toBeOnTheScreen();
});

test('dials the number without its separators', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp({ url: '/contractors', records: { contractors: [contractor] } });

  fireEvent.press(screen.getByRole('button', { name: 'Zadzwoń: Jan Kowalski' }));

  expect(openUrl).toHaveBeenCalledWith('tel:+48600100200');
});

test('shows the number when the device cannot dial', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No handler for tel:'));
  await renderApp({ url: '/contractors', records: { contractors: [contractor] } });

  fireEvent.press(screen.getByRole('button', { name: 'Zadzwoń: Jan Kowalski' }));

  expect(await screen.findByText(/nie może dzwonić. Numer: \+48 600-100-200/)).toBeOnTheScreen();
});

test("lists only the contractor's entries", async () => {
  const entries = [
    buildEntry({ notes: 'Zlecenie', contractorId: contractor.id }),
    buildEntry({ notes: 'Własna praca' }),
  ];
  await renderApp({
    url: `/contractors/${contractor.id}`,
    records: { contractors: [contractor], entries },
  });

  expect(screen.getAllByText(/Zlecenie|Własna praca/)).toEqual([screen.getByText('Zlecenie')]);
});
