import { useEffect, useState } from 'react';

import { getAccountCache } from '@/src/stores/records';

import type { SprayerSettings } from './calculatorForm';

const CACHE_KEY = 'sprayerSettings';

/** Undefined while loading, and null when nothing is stored or the storage cannot be read. */
export function useStoredSprayerSettings(): SprayerSettings | null | undefined {
  const [settings, setSettings] = useState<SprayerSettings | null>();
  useEffect(() => {
    getAccountCache()
      .read<SprayerSettings>(CACHE_KEY)
      .then(setSettings, () => setSettings(null));
  }, []);
  return settings;
}

export function useStoreSprayerSettings(settings: SprayerSettings | undefined): void {
  const { areaUnit, waterLHa, tankL } = settings ?? {};
  useEffect(() => {
    if (!areaUnit) return;
    // A failed write only means that the next visit starts with empty fields.
    getAccountCache()
      .write(CACHE_KEY, { areaUnit, waterLHa, tankL })
      .catch(() => undefined);
  }, [areaUnit, waterLHa, tankL]);
}
