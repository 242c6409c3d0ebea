import { registerRootComponent } from 'expo';
import { App } from './App';
import { createHttpClient } from './src/services/Api/httpClient';
import * as deviceServices from './src/services/Device/deviceServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl?.startsWith('https://')) {
  throw new Error('Build the app with EXPO_PUBLIC_API_URL set to the server’s https:// address.');
}

const services = { ...deviceServices, api: createHttpClient(apiUrl) };

registerRootComponent(() => <App services={services} />);
