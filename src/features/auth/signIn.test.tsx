import { AxiosError } from 'axios';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { requestSignInCode, verifySignInCode } from '@/src/api/generated/sdk.gen';
import { getRecords } from '@/src/stores/records';
import { renderApp } from '@/test/renderApp';

jest.mock('@/src/api/generated/sdk.gen');

const NEW_ACCOUNT = {
  token: 'token',
  userId: 'new-user',
  email: 'sad@example.com',
  profile: null,
  entitlement: { status: 'trial', expiresAt: null, entriesUsed: 0 },
};

async function submitEmail(email) {
  await renderApp({ isSignedIn: false });
  fireEvent.changeText(screen.getByLabelText('Adres e-mail'), email);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Wyślij kod' })));
}

async function typeCode(text) {
  await act(async () => fireEvent.changeText(screen.getByLabelText('Kod z wiadomości'), text));
}

beforeEach(() => {
  requestSignInCode.mockReset().mockResolvedValue({});
  verifySignInCode.mockReset().mockResolvedValue({ data: NEW_ACCOUNT });
});

test('shows an error under an incomplete address', async () => {
  await submitEmail('sad@example');

  expect(screen.getByText('Wpisz pełny adres e-mail, np. sad@example.com.')).toBeOnTheScreen();
});

test('requests the code for the trimmed address in the language of the app', async () => {
  await submitEmail(' sad@example.com ');

  expect(requestSignInCode).toHaveBeenCalledWith({
    body: { email: 'sad@example.com', language: 'pl' },
  });
});

test('offers a retry after a timeout', async () => {
  requestSignInCode.mockRejectedValue(new AxiosError('timeout', AxiosError.ETIMEDOUT));

  await submitEmail('sad@example.com');

  expect(screen.getByRole('button', { name: 'Spróbuj ponownie' })).toBeOnTheScreen();
});

test('verifies a pasted code that has spaces and words around it', async () => {
  await submitEmail('sad@example.com');

  await typeCode('Kod: 123 456');

  expect(verifySignInCode).toHaveBeenCalledWith({
    body: { email: 'sad@example.com', code: '123456' },
  });
});

test('offers a new code when the countdown has ended', async () => {
  await submitEmail('sad@example.com');
  expect(screen.queryByRole('button', { name: 'Wyślij nowy kod' })).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(screen.getByRole('button', { name: 'Wyślij nowy kod' })).toBeOnTheScreen();
});

test('leads a new user to Onboarding', async () => {
  await submitEmail('sad@example.com');

  await typeCode('123456');

  expect(await screen.findByText('Poznajmy się')).toBeOnTheScreen();
});

test('creates the profile from the answers in Onboarding', async () => {
  await renderApp({ profile: null });

  await act(async () => fireEvent.press(screen.getByRole('radio', { name: /Hobbystycznie/ })));
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Ary' })));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Otwórz dziennik' })));

  expect(getRecords().profile).toMatchObject({ userType: 'hobby', areaUnit: 'a', farmName: null });
});
