import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/src/App';
import { createDocumentServices } from '@/src/services/documents/createDocumentServices';
import { createNetworkMonitor } from '@/src/services/network/createNetworkMonitor';
import type { Services } from '@/src/services/Services';
import { createStorageServices } from '@/src/services/storage/createStorageServices';

import { createFakeDeviceServices } from './createFakeDeviceServices';
import { getDevApiUrl } from './getDevApiUrl';

const services: Services = {
  apiUrl: getDevApiUrl(),
  network: createNetworkMonitor(),
  ...createStorageServices(),
  ...createFakeDeviceServices(),
  ...createDocumentServices(),
};

registerRootComponent(() => <App services={services} />);
