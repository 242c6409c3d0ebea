// A browser's stand-ins for the services that need a phone, under the same names.
export { tokenStore } from './tokenStore';
