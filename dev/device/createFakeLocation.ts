import type { DeviceLocation } from '@/src/services/device/DeviceLocation';

import type { FakeDeviceState } from './fakeDeviceState';

const GROJEC_COORDINATES = { latitude: 51.8655, longitude: 20.8675 };

export function createFakeLocation(state: FakeDeviceState): DeviceLocation {
  async function grantPermission(): Promise<void> {
    state.locationPermission = 'granted';
  }

  return {
    getPermission: async () => state.locationPermission ?? 'undetermined',

    async requestPermission() {
      if (state.locationPermission === 'denied') return 'denied';
      return (state.locationPermission = state.locationPromptResult ?? 'granted');
    },

    openSettings: state.isBrowser ? null : grantPermission,

    async getCoordinates() {
      if (state.isLocationFixFailing) throw new Error('isLocationFixFailing is set on the fake');
      return GROJEC_COORDINATES;
    },
  };
}
