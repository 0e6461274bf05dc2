import { createCrashReporter } from './createCrashReporter';
import { createDeviceLocation } from './createDeviceLocation';
import { createHomeWidget } from './createHomeWidget';
import { createLocalReminders } from './createLocalReminders';
import { createStoreBilling } from './createStoreBilling';
import type { DeviceServices } from './DeviceServices';

export type { DeviceServices };

export function createDeviceServices(): DeviceServices {
  return {
    crashReporter: createCrashReporter(),
    billing: createStoreBilling(),
    reminders: createLocalReminders(),
    widget: createHomeWidget(),
    location: createDeviceLocation(),
  };
}
