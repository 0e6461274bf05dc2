import { fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '@/test/renderApp';

async function searchInPicker(query) {
  await renderApp({ url: '/entries/new?type=treatment' });
  fireEvent.press(screen.getByRole('button', { name: /^Agrofag/ }));
  fireEvent.changeText(await screen.findByLabelText('Szukaj lub wpisz własną'), query);
}

test('picks a threat that was found by another name', async () => {
  await searchInPicker('lebioda');

  fireEvent.press(await screen.findByText('Komosa biała'));

  expect(await screen.findByRole('button', { name: /^Agrofag.*komosa biała/i })).toBeOnTheScreen();
});

test('accepts free text as the reason', async () => {
  await searchInPicker('przerzedzanie');

  fireEvent.press(await screen.findByText('Wpisz „przerzedzanie”'));

  expect(await screen.findByRole('button', { name: /^Agrofag.*przerzedzanie/i })).toBeOnTheScreen();
});

test('offers a narrower name than the listed group as free text', async () => {
  await searchInPicker('mszyca grochowa');

  expect(await screen.findByText('Wpisz „mszyca grochowa”')).toBeOnTheScreen();
});
