// A browser's stand-ins for the services that need a phone, under the same names.
export { crashReporter } from './crashReporter';
export { deviceLock } from './deviceLock';
export { screenGuard } from './screenGuard';
export { tokenStore } from './tokenStore';
