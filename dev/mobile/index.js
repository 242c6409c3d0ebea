import '@expo/metro-runtime';
import { App } from '@postlark/mobile/App';
import { createHttpClient } from '@postlark/mobile/src/services/Api/httpClient';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// A browser test sets `apiUrl` here before the page loads, and steers the stand-ins through `services`.
const dev = (globalThis.postlarkDev ??= {});

// Loaded on demand, since a browser cannot even import some of the phone's modules.
const deviceServices =
  Platform.OS === 'web'
    ? require('./browser/deviceServices')
    : require('@postlark/mobile/src/services/Device/deviceServices');

dev.services = {
  ...deviceServices,
  api: createHttpClient(dev.apiUrl ?? process.env.EXPO_PUBLIC_API_URL),
};

registerRootComponent(() => <App services={dev.services} />);
