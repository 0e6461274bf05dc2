import { act, fireEvent, screen } from 'expo-router/testing-library';

import { getRecords, saveRecord } from '@/src/stores/records';
import { buildPlot } from '@/test/factories';
import { renderApp } from '@/test/renderApp';

async function pressControl(role, name) {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

async function typeFarmName(text) {
  await act(async () => fireEvent.changeText(screen.getByLabelText('Nazwa gospodarstwa'), text));
}

test('saves the reminder lead time in the profile', async () => {
  await renderApp({ url: '/settings' });

  await pressControl('button', /Przypomnienia/);
  await pressControl('radio', '2 godz. wcześniej');

  expect(getRecords().profile.reminderLeadMin).toBe(120);
});

test('switches the language at once', async () => {
  await renderApp({ url: '/settings' });

  await pressControl('button', /Język/);
  await pressControl('radio', 'English');

  expect(screen.getByText('Settings')).toBeOnTheScreen();
});

test('names the unsent changes before signing out', async () => {
  await renderApp({ url: '/settings' });
  await act(() => saveRecord('plots', buildPlot()));

  await pressControl('button', /Wyloguj się/);

  expect(screen.getByText(/^1 zmiana nie trafiła jeszcze na serwer/)).toBeOnTheScreen();
});

test('asks before an edited profile is discarded', async () => {
  await renderApp({ url: '/settings/profile' });
  await typeFarmName('Sad pod Lasem');

  await pressControl('button', 'Zamknij');

  expect(screen.getByText('Odrzucić zmiany?')).toBeOnTheScreen();
});

test('reports a storage failure and keeps what was typed', async () => {
  const { services } = await renderApp({ url: '/settings/profile' });
  await typeFarmName('Sad pod Lasem');
  services.keyValueStorage.failAfterWrites(0);

  await pressControl('button', 'Zapisz');

  expect(screen.getByText(/Nie udało się zapisać na tym urządzeniu/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Sad pod Lasem')).toBeOnTheScreen();
});

test.each([
  ['pro', 1],
  ['hobby', 0],
])('shows a %s account %i notices of the 3-year duty', async (userType, expectedCount) => {
  await renderApp({ url: '/settings/delete-account', profile: { userType } });

  expect(screen.queryAllByText(/^Ewidencję trzeba przechowywać 3 lata\.$/)).toHaveLength(
    expectedCount,
  );
});
