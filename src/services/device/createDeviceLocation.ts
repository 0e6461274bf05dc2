import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import type { DeviceLocation } from './DeviceLocation';

const FIX_TIMEOUT_MS = 10_000;
const MAX_FIX_AGE_MS = 10 * 60_000;

/** expo-location has no timeout of its own, and a phone indoors may never get a fix. */
function getCurrentPosition(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No location fix within ${FIX_TIMEOUT_MS} ms`)),
      FIX_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export function createDeviceLocation(): DeviceLocation {
  return {
    getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
    requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
    openSettings: Platform.OS === 'web' ? null : () => Linking.openSettings(),
    async getCoordinates() {
      const recentPosition = await Location.getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS });
      const { coords } = recentPosition ?? (await getCurrentPosition());
      return { latitude: coords.latitude, longitude: coords.longitude };
    },
  };
}
