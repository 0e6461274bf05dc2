import type { PermissionStatus } from './PermissionStatus';

export type Coordinates = { latitude: number; longitude: number };

export interface DeviceLocation {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Rejects when no fix arrives in time. */
  getCoordinates(): Promise<Coordinates>;
}
