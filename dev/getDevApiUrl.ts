import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Returns the address that Playwright has set, or the API's port on the host that serves Expo. */
export function getDevApiUrl(): string {
  const { kroplikDev } = globalThis as { kroplikDev?: { apiUrl?: string } };
  if (kroplikDev?.apiUrl) return kroplikDev.apiUrl;
  const host =
    Platform.OS === 'web' ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
}
