import { createContext, useContext } from 'react';

/**
 * What an entry point hands to `<App>`.
 * @typedef {object} Services
 * @property {import('../services/Api/apiClient').ApiClient} api
 * @property {import('../services/Device/deviceLock').DeviceLock} deviceLock
 * @property {import('../services/Device/screenGuard').ScreenGuard} screenGuard
 * @property {import('../services/Device/tokenStore').TokenStore} tokenStore
 * @property {import('../services/Device/crashReporter').CrashReporter} crashReporter
 * @property {import('../services/Device/purchases').Purchases} [purchases]
 */

export const ServicesContext = createContext(null);

/** @returns {Services & { session: ReturnType<import('../services/Auth/session').createSession> }} */
export const useServices = () => useContext(ServicesContext);
