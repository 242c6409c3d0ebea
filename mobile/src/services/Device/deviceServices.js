// The services that need a phone. Entry points hand each export to <App> under its name here.
export { tokenStore } from './tokenStore';
