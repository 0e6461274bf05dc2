import type { PermissionStatus } from './PermissionStatus';

export type Coordinates = { latitude: number; longitude: number };

export interface DeviceLocation {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Null in a browser, where a page cannot open its own permissions. */
  openSettings: (() => Promise<void>) | null;
  /** Rejects when no fix arrives in time. */
  getCoordinates(): Promise<Coordinates>;
}
