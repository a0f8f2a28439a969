import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { App } from '@/App';
import { deviceServices } from '@/lib/device/deviceServices';
import type { Services } from '@/lib/device/services';

import { HTTP_PORT } from './fakeServer/ports';
import { browserExports } from './standIns/browserExports';
import { browserScanner } from './standIns/browserScanner';
import { browserSecretStore } from './standIns/browserSecretStore';
import { createPreviewTransport } from './standIns/previewTransport';

/** `?unreadableDatabase` in the preview's URL shows the startup error screen. */
const openBrowserDatabase: Services['openDatabase'] = () =>
  new URLSearchParams(location.search).has('unreadableDatabase')
    ? Promise.reject(new Error('The URL has the parameter unreadableDatabase'))
    : deviceServices.openDatabase();

function createBrowserServices(): Services {
  return {
    ...deviceServices,
    openDatabase: openBrowserDatabase,
    transport: createPreviewTransport(`http://${location.hostname}:${HTTP_PORT}`),
    secretStore: browserSecretStore,
    scanner: browserScanner,
    ...browserExports,
  };
}

/** Expo Go has everything but the pinning module. The fake server runs beside the bundler. */
function createExpoGoServices(): Services {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return {
    ...deviceServices,
    transport: createPreviewTransport(`http://${hostname}:${HTTP_PORT}`),
  };
}

const services = Platform.OS === 'web' ? createBrowserServices() : createExpoGoServices();

registerRootComponent(() => <App services={services} />);
