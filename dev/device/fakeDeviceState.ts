import type { PurchaseResult, StoreStatus } from '@/src/services/device/Billing';
import type { PermissionStatus } from '@/src/services/device/PermissionStatus';
import type { WidgetSnapshot } from '@/src/services/device/Widget';

/** The fakes read these on every call, so a test may also change them after the app has loaded. */
export type FakeDeviceOptions = {
  /** Leaves out billing, reminders and the widget, as the production web build does. */
  isBrowser?: boolean;
  locationPermission?: PermissionStatus;
  /** The answer to the permission prompt; granted by default. */
  locationPromptResult?: PermissionStatus;
  isLocationFixFailing?: boolean;
  notificationPermission?: PermissionStatus;
  notificationPromptResult?: PermissionStatus;
  areExactAlarmsDenied?: boolean;
  /** The entry whose reminder was tapped to launch the app. */
  launchReminderEntryId?: string;
  billingOutcome?: PurchaseResult['outcome'];
  isStoreUnavailable?: boolean;
  /** What the store knows from before the app was installed; trial by default. */
  storeStatus?: StoreStatus['status'];
};

export type FakeReminderCall =
  { method: 'schedule'; entryId: string; at: string } | { method: 'cancel'; entryId: string };

/** What the fakes record, and the events that a test can trigger. */
type FakeDeviceOutputs = {
  reminderCalls?: FakeReminderCall[];
  scheduledReminders?: Record<string, { at: string; title: string; body: string }>;
  widgetSnapshot?: WidgetSnapshot | null;
  finishedTransactionIds?: string[];
  crashReports?: string[];
  tapReminder?: (entryId: string) => void;
  approvePendingPurchase?: () => void;
};

export type FakeDeviceState = FakeDeviceOptions & FakeDeviceOutputs;

/** Returns `globalThis.kroplikDev`, which Playwright may set before the app loads. */
export function getGlobalFakeDeviceState(): FakeDeviceState {
  const scope = globalThis as { kroplikDev?: object };
  return (scope.kroplikDev ??= {});
}
