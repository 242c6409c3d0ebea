// SQLSTATE classes: connection trouble, exhausted resources, shutdown; then a standby and a timed-out session.
const SERVER_STATE = /^(08|53|57P|55000|25006|25P03)/;
const DRIVER_MESSAGE =
  /connection terminated|timeout exceeded when trying to connect|not queryable|already released/i;

/** Whether an error means that PostgreSQL is out of reach for now, so that trying again can work. */
export const isDatabaseAway = (error) =>
  error.syscall !== undefined ||
  error instanceof AggregateError ||
  SERVER_STATE.test(error.code) ||
  DRIVER_MESSAGE.test(error.message);
