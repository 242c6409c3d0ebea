/** A crash reporter that keeps what it is given in `reports`, as plain objects. */
export const crashReporter = {
  reports: [],
  record(error) {
    crashReporter.reports.push({ ...error, name: error.name, message: error.message, stack: error.stack });
  },
};
