import type { Billing } from './Billing';
import type { CrashReporter } from './CrashReporter';
import type { DeviceLocation } from './DeviceLocation';
import type { Reminders } from './Reminders';
import type { Widget } from './Widget';

/** A service is null on a platform that lacks the ability. */
export type DeviceServices = {
  billing: Billing | null;
  reminders: Reminders | null;
  widget: Widget | null;
  location: DeviceLocation;
  crashReporter: CrashReporter | null;
};
