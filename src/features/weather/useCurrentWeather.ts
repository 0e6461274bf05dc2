import { useEffect, useState } from 'react';

import { getWeather } from '@/src/api/generated/sdk.gen';
import type { Weather } from '@/src/api/generated/types.gen';
import { useForegroundCount } from '@/src/components/useForegroundCount';
import type { DeviceLocation } from '@/src/services/device/DeviceLocation';
import type { PermissionStatus } from '@/src/services/device/PermissionStatus';
import { useServices } from '@/src/services/Services';

interface CurrentWeather {
  isLocationDenied: boolean;
  /** Asks for the location permission if needed. Resolves with null on any failure. */
  fetchWeather: () => Promise<Weather | null>;
  openLocationSettings: (() => Promise<void>) | null;
}

/** Two decimals are about 1 km: enough for the weather, too coarse to locate a plot. */
function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(2));
}

async function requestWeather(location: DeviceLocation): Promise<Weather> {
  const { latitude, longitude } = await location.getCoordinates();
  const query = { lat: roundCoordinate(latitude), lon: roundCoordinate(longitude) };
  return (await getWeather({ query })).data;
}

export function useCurrentWeather(): CurrentWeather {
  const { location } = useServices();
  const foregroundCount = useForegroundCount();
  const [permission, setPermission] = useState<PermissionStatus | null>(null);
  const { openSettings } = location;

  // Some browsers cannot report the permission; the button then asks for it.
  useEffect(() => {
    location.getPermission().then(setPermission, () => setPermission(null));
  }, [location, foregroundCount]);

  async function requestPermittedWeather(): Promise<Weather | null> {
    const status = await location.requestPermission();
    setPermission(status);
    return status === 'granted' ? requestWeather(location) : null;
  }

  return {
    isLocationDenied: permission === 'denied',
    fetchWeather: () => requestPermittedWeather().catch(() => null),
    openLocationSettings:
      openSettings &&
      (async () => {
        await openSettings();
        setPermission(await location.getPermission());
      }),
  };
}
