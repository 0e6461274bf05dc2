import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/src/components/useToday';
import { useFormatter } from '@/src/core/formatter';
import { describeEntry } from '@/src/features/entries/describeEntry';
import { useEntrySettings } from '@/src/features/entries/useEntrySettings';
import { useServices } from '@/src/services/Services';
import { useAreEntriesLoaded, useEntries, usePlots } from '@/src/stores/records';
import { useSession } from '@/src/stores/session';

import { buildWidgetSnapshot } from './buildWidgetSnapshot';

/** Keeps the widget's snapshot current, and clears it at sign-out. */
export function WidgetEffects(): ReactNode {
  const { t } = useTranslation();
  const { widget, crashReporter } = useServices();
  const formatter = useFormatter();
  const { areaUnit } = useEntrySettings();
  const entries = useEntries();
  const plots = usePlots();
  const areEntriesLoaded = useAreEntriesLoaded();
  const isSignedOut = useSession(({ status }) => status === 'signedOut');
  const today = useToday();

  useEffect(() => {
    if (!widget) return;
    const reportError = (error: unknown): void => crashReporter?.recordError(error);

    if (isSignedOut) {
      widget.clearSnapshot().catch(reportError);
    } else if (areEntriesLoaded) {
      const { language } = formatter;
      const snapshot = buildWidgetSnapshot(entries, {
        today,
        t,
        formatter,
        describeEntry: (entry) => describeEntry(entry, { plots, areaUnit, language }),
      });
      widget.setSnapshot(snapshot).catch(reportError);
    }
  }, [
    widget,
    crashReporter,
    isSignedOut,
    areEntriesLoaded,
    entries,
    plots,
    areaUnit,
    today,
    t,
    formatter,
  ]);

  return null;
}
