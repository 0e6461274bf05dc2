import { reloadAppAsync } from 'expo';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { SubscriptionScreen } from '@/src/features/subscription/SubscriptionScreen';
import { renderApp } from '@/test/renderApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('@/src/features/subscription/SubscriptionScreen');

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  SubscriptionScreen.mockImplementation(() => {
    throw new TypeError('Score 250 EC');
  });
});

test('a render error is reported without its message', async () => {
  const { deviceState } = await renderApp({ url: '/subscription' });

  expect(deviceState.crashReports).toEqual(['TypeError']);
});

test('the error screen restarts the app', async () => {
  await renderApp({ url: '/subscription' });

  fireEvent.press(screen.getByText('Uruchom ponownie'));

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('a retry leaves the error screen when the error is gone', async () => {
  await renderApp({ url: '/subscription' });
  SubscriptionScreen.mockImplementation(() => null);

  fireEvent.press(screen.getByText('Spróbuj ponownie'));
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(screen.queryByText('Coś się zacięło')).toBeNull();
});
