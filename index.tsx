import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { RedactingErrorBoundary } from './src/features/crash/RedactingErrorBoundary';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { createDocumentServices } from './src/services/documents/createDocumentServices';
import { createNetworkMonitor } from './src/services/network/createNetworkMonitor';
import type { Services } from './src/services/Services';
import { createStorageServices } from './src/services/storage/createStorageServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');

const services: Services = {
  apiUrl,
  network: createNetworkMonitor(),
  ...createStorageServices(),
  ...createDeviceServices(),
  ...createDocumentServices(),
};

registerRootComponent(() => (
  <RedactingErrorBoundary>
    <App services={services} />
  </RedactingErrorBoundary>
));
