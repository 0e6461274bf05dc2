import * as Location from 'expo-location';

import { createDeviceLocation } from './createDeviceLocation';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const COORDINATES = { latitude: 51.87, longitude: 20.87 };

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
});

test('uses a recent fix without waiting for a new one', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue({ coords: COORDINATES });

  expect(await createDeviceLocation().getCoordinates()).toEqual(COORDINATES);
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('requests a new fix when there is no recent one', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: COORDINATES });

  expect(await createDeviceLocation().getCoordinates()).toEqual(COORDINATES);
});

test('rejects when no fix arrives within 10 seconds', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const outcome = createDeviceLocation()
    .getCoordinates()
    .catch((error) => error.message);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(await outcome).toBe('No location fix within 10000 ms');
});
