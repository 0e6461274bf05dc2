import type { ReactNode } from 'react';

import { RegisterCacheEffects } from '@/src/features/products/RegisterCacheEffects';
import { ReminderEffects } from '@/src/features/reminders/ReminderEffects';
import { BillingEffects } from '@/src/features/subscription/BillingEffects';
import { SyncEffects } from '@/src/features/sync/SyncEffects';
import { WidgetEffects } from '@/src/features/widget/WidgetEffects';

/** Background work on every screen. Reminders and the widget also need to see a sign-out. */
export function AppEffects({ isAppOpen }: { isAppOpen: boolean }): ReactNode {
  return (
    <>
      <ReminderEffects />
      <WidgetEffects />
      <BillingEffects />
      <RegisterCacheEffects />
      {isAppOpen && <SyncEffects />}
    </>
  );
}
