import { act, fireEvent, screen } from 'expo-router/testing-library';

import { getAccountSync } from '@/src/stores/activeAccount';
import { deleteRecord, getRecords, saveRecord } from '@/src/stores/records';
import { buildEntry } from '@/test/factories';
import { renderApp } from '@/test/renderApp';

const entry = buildEntry({ notes: 'Wersja z chmury' });
const INVALID = { code: 'validation_failed', isPaymentRequired: false };

function saveEdit(notes) {
  return act(() => saveRecord('entries', { ...entry, notes }));
}

function refuseEdit(refusal) {
  const { replica } = getAccountSync();
  return act(() =>
    replica.applyAndPublish(() =>
      replica.outbox.editItem(`entries/${entry.id}`, (item) => ({ ...item, refusal })),
    ),
  );
}

function pressLastButton(name) {
  return act(async () => {
    fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  });
}

test('the header counts the records that wait offline', async () => {
  await renderApp({ records: { entries: [entry] } });

  await saveEdit('Zmiana');

  expect(screen.getByLabelText('Synchronizacja: offline, czeka na wysłanie: 1')).toBeTruthy();
});

test('a refusal shows an error', async () => {
  await renderApp({ records: { entries: [entry] } });
  await saveEdit('Zmiana');

  await refuseEdit(INVALID);

  expect(screen.getByText(/Nie udało się wysłać zmiany/)).toBeTruthy();
});

test('a 402 opens Subscription', async () => {
  await renderApp({ records: { entries: [entry] } });
  await saveEdit('Zmiana');

  await refuseEdit({ code: 'trial_limit_reached', isPaymentRequired: true });

  expect(screen).toHavePathname('/subscription');
});

test('a manual sync slower than 10 s offers a retry', async () => {
  await renderApp({ url: '/not-sent' });
  jest.spyOn(getAccountSync(), 'syncNow').mockReturnValue(new Promise(() => {}));

  await pressLastButton('Sprawdź zmiany');
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(screen.getByText(/Serwer długo nie odpowiada/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Sprawdź zmiany' })).toBeEnabled();
});

test('discarding a refused edit brings back the confirmed version', async () => {
  await renderApp({ url: '/not-sent', records: { entries: [entry] } });
  await saveEdit('Zmiana');
  await refuseEdit(INVALID);

  await pressLastButton('Odrzuć');
  await pressLastButton('Odrzuć');

  expect(getRecords().entries).toMatchObject([{ notes: 'Wersja z chmury' }]);
});

test('a version on the device can be restored offline', async () => {
  await renderApp({ url: `/entries/${entry.id}/history`, records: { entries: [entry] } });
  await saveEdit('Pomyłka');

  await pressLastButton('Przywróć tę wersję');
  await pressLastButton('Przywróć');

  expect(getRecords().entries).toMatchObject([{ notes: 'Wersja z chmury' }]);
});

test('a deleted entry can be restored at the trial limit', async () => {
  await renderApp({
    url: '/deleted-entries',
    records: { entries: [entry] },
    entitlement: { status: 'trial', entriesUsed: 3 },
  });
  await act(() => deleteRecord('entries', entry.id));

  await pressLastButton(/Wersja z chmury/);
  await pressLastButton('Przywróć wpis');

  expect(getRecords().entries).toMatchObject([{ id: entry.id }]);
});
