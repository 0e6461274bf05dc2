import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { createFakeDeviceServices } from '@/dev/createFakeDeviceServices';
import { getWeather } from '@/src/api/generated/sdk.gen';
import { ServicesContext } from '@/src/services/Services';

import { WeatherFields } from './WeatherFields';

jest.mock('@/src/api/generated/sdk.gen');

const NOW = '2027-05-13T04:15:00.000Z';
const YESTERDAY = '2027-05-12T04:15:00.000Z';
const WEATHER_RESPONSE = { data: { temperatureC: '18.5', windMs: '2.1' } };

async function renderFields({ deviceState = {}, entryInstant = NOW } = {}) {
  const services = createFakeDeviceServices(deviceState);
  const onValues = jest.fn();

  function Editor(props) {
    const [values, setValues] = useState({ temperature: '', wind: '' });
    onValues(values);
    return (
      <ServicesContext value={services}>
        <WeatherFields
          isWindShown
          {...props}
          {...values}
          onChange={(change) => setValues({ ...values, ...change })}
        />
      </ServicesContext>
    );
  }

  render(<Editor entryInstant={entryInstant} />);
  await act(async () => {});
  return {
    getValues: () => onValues.mock.lastCall[0],
    moveEntry: (instant) => screen.rerender(<Editor entryInstant={instant} />),
  };
}

async function pressFetch() {
  fireEvent.press(screen.getByText('Pobierz temperaturę'));
  await act(async () => {});
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  getWeather.mockReset().mockResolvedValue(WEATHER_RESPONSE);
});

test('fills the temperature and the wind, and marks them as automatic', async () => {
  const { getValues } = await renderFields();

  await pressFetch();

  expect(getValues()).toEqual({ temperature: '18,5', wind: '2,1', tempSource: 'auto' });
});

test('sends coordinates rounded to two decimals', async () => {
  await renderFields();

  await pressFetch();

  expect(getWeather).toHaveBeenCalledWith({ query: { lat: 51.87, lon: 20.87 } });
});

test('typing over a fetched temperature makes it manual', async () => {
  const { getValues } = await renderFields();
  await pressFetch();

  fireEvent.changeText(screen.getByLabelText('Temperatura'), '17');

  expect(getValues()).toMatchObject({ temperature: '17', tempSource: 'manual' });
});

test('a refused prompt replaces the button with the hint', async () => {
  await renderFields({ deviceState: { locationPromptResult: 'denied' } });

  await pressFetch();

  expect(screen.getByText(/Brak dostępu do lokalizacji/)).toBeVisible();
  expect(screen.queryByText('Pobierz temperaturę')).toBeNull();
});

test.each([
  ['location fix', { isLocationFixFailing: true }],
  ['request', {}],
])('a failed %s keeps the typed value and shows no error', async (_stepName, deviceState) => {
  getWeather.mockRejectedValue(new Error('Network Error'));
  const { getValues } = await renderFields({ deviceState });
  fireEvent.changeText(screen.getByLabelText('Temperatura'), '17');

  await pressFetch();

  expect(getValues()).toMatchObject({ temperature: '17', tempSource: 'manual' });
  expect(screen.queryByRole('alert')).toBeNull();
});

test("does not offer today's weather for a back-dated entry", async () => {
  await renderFields({ entryInstant: YESTERDAY });

  expect(screen.queryByText('Pobierz temperaturę')).toBeNull();
});

test('back-dating the entry removes fetched values and keeps typed ones', async () => {
  const { getValues, moveEntry } = await renderFields();
  await pressFetch();
  fireEvent.changeText(screen.getByLabelText('Wiatr'), '3');

  moveEntry(YESTERDAY);

  expect(getValues()).toMatchObject({ temperature: '', wind: '3' });
});

test('a response that arrives after the entry was back-dated is ignored', async () => {
  let resolveRequest;
  getWeather.mockReturnValue(new Promise((resolve) => (resolveRequest = resolve)));
  const { getValues, moveEntry } = await renderFields();
  await pressFetch();

  moveEntry(YESTERDAY);
  await act(async () => resolveRequest(WEATHER_RESPONSE));

  expect(getValues()).toEqual({ temperature: '', wind: '' });
});
