import type { Page } from '@playwright/test';

import type { FakeDeviceState } from '../../dev/device/fakeDeviceState';

declare const kroplikDev: FakeDeviceState;

/** Returns the instants of the reminders that the fake phone would deliver. */
export function getReminderInstants(page: Page) {
  return page.evaluate(() =>
    Object.values(kroplikDev.scheduledReminders ?? {}).map(({ at }) => at),
  );
}

export function approvePendingPurchase(page: Page) {
  return page.evaluate(() => kroplikDev.approvePendingPurchase?.());
}
