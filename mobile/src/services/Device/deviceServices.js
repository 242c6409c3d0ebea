// The services that need a phone. Entry points hand each export to <App> under its name here.
export { deviceLock } from './deviceLock';
export { screenGuard } from './screenGuard';
export { crashReporter } from './crashReporter';
export { tokenStore } from './tokenStore';
