import { createDeviceLocation } from './createDeviceLocation';
import type { DeviceServices } from './DeviceServices';

export function createDeviceServices(): DeviceServices {
  return {
    crashReporter: null,
    billing: null,
    reminders: null,
    widget: null,
    location: createDeviceLocation(),
  };
}
