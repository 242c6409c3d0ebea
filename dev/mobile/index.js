import '@expo/metro-runtime';
import { App } from '@postlark/mobile/App';
import { createHttpClient } from '@postlark/mobile/src/services/Api/httpClient';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { localPurchases } from './localPurchases';

// A browser test sets `apiUrl` and any `services` of its own before the page loads, then steers the stand-ins.
const dev = (globalThis.postlarkDev ??= {});

// Loaded on demand, since a browser cannot even import some of the phone's modules.
const deviceServices =
  Platform.OS === 'web'
    ? require('./browser/deviceServices')
    : require('@postlark/mobile/src/services/Device/deviceServices');

if (Platform.OS === 'web') require('./browser/coveredScreens');

dev.services = {
  ...deviceServices,
  api: createHttpClient(dev.apiUrl ?? process.env.EXPO_PUBLIC_API_URL),
  purchases: localPurchases,
  ...dev.services,
};

registerRootComponent(() => <App services={dev.services} />);
