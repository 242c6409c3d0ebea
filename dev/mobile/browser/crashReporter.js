/**
 * Keeps what it is given in `reports`, as plain objects.
 * @type {import('@postlark/mobile/src/services/Device/crashReporter').CrashReporter & { reports: object[] }}
 */
export const crashReporter = {
  reports: [],
  record(error) {
    crashReporter.reports.push({ ...error, name: error.name, message: error.message, stack: error.stack });
  },
  recordUncaught(scrub) {
    window.addEventListener('error', ({ error }) => crashReporter.record(scrub(error)));
    window.addEventListener('unhandledrejection', ({ reason }) => crashReporter.record(scrub(reason)));
  },
};
