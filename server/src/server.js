import { AppModule } from './app.module.js';
import { Clock } from './common/clock.js';
import { createLog, LOG } from './common/log.js';
import { Schedule } from './common/schedule.js';
import { JobQueue } from './database/job-queue.js';
import { migrate } from './database/migrate.js';
import { createHttpApp } from './http/http-app.js';

const CLIENT_GRACE_MS = 8000;
// Within the 30 seconds that Kubernetes and others allow.
const SHUTDOWN_MS = 28_000;

/**
 * Applies migrations, then serves HTTP, works the queue and listens for returned mail.
 * @param {object} surroundings what an entry point hands in
 * @param {import('./common/settings.js').Settings} surroundings.settings
 * @param {Clock} [surroundings.clock]
 * @param {import('pino').Logger} [surroundings.log]
 * @param {import('./billing/purchase-verifier.js').PurchaseVerifier} [surroundings.purchaseVerifier]
 * @returns {Promise<import('@nestjs/common').INestApplication>} its `close()` finishes the work in hand
 */
export async function startServer({
  settings,
  clock = new Clock(),
  log = createLog(settings.LOG_LEVEL),
  purchaseVerifier,
}) {
  await migrate(settings.DATABASE_URL);
  const rootModule = AppModule.forRoot({ settings, clock, log, purchaseVerifier });
  const app = await createHttpApp(rootModule, { settings, clock, log });
  await app.init();
  await app.listen(settings.PORT, settings.HOST).catch((cause) => {
    throw new Error(`HOST and PORT cannot be listened on: ${cause.message}`);
  });
  if (settings.WORK_QUEUE) app.get(JobQueue).startWorkers();
  app.get(Schedule).start();
  return app;
}

async function shutDown(app) {
  const log = app.get(LOG);
  log.info('finishing the work in hand');
  setTimeout(() => app.getHttpServer().closeAllConnections(), CLIENT_GRACE_MS);
  setTimeout(() => {
    log.error('stopped with work unfinished; its jobs will be taken up again');
    process.exit(1);
  }, SHUTDOWN_MS);
  await app.close();
  process.exit(0);
}

/** On SIGTERM or SIGINT, finishes the work in hand and exits. No stalled client or server can hold that up. */
export function closeOnSignal(app) {
  let closing;
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => (closing ??= shutDown(app)));
}
