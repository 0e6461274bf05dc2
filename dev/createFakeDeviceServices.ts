import type { CrashReporter } from '@/src/services/device/CrashReporter';
import type { DeviceServices } from '@/src/services/device/DeviceServices';
import { redactError } from '@/src/services/device/redactError';
import type { Widget } from '@/src/services/device/Widget';

import { createFakeBilling } from './device/createFakeBilling';
import { createFakeLocation } from './device/createFakeLocation';
import { createFakeReminders } from './device/createFakeReminders';
import { type FakeDeviceState, getGlobalFakeDeviceState } from './device/fakeDeviceState';

function createFakeWidget(state: FakeDeviceState): Widget {
  return {
    async setSnapshot(snapshot) {
      state.widgetSnapshot = snapshot;
    },
    async clearSnapshot() {
      state.widgetSnapshot = null;
    },
  };
}

function createFakeCrashReporter(state: FakeDeviceState): CrashReporter {
  const reports: string[] = (state.crashReports = []);
  return { recordError: (error) => reports.push(redactError(error).message) };
}

/** The fakes read their options from `state` and record their calls in it. */
export function createFakeDeviceServices(
  state: FakeDeviceState = getGlobalFakeDeviceState(),
): DeviceServices {
  return {
    billing: state.isBrowser ? null : createFakeBilling(state),
    reminders: state.isBrowser ? null : createFakeReminders(state),
    widget: state.isBrowser ? null : createFakeWidget(state),
    location: createFakeLocation(state),
    crashReporter: createFakeCrashReporter(state),
  };
}
