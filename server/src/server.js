import { AppModule } from './app.module.js';
import { Clock } from './common/clock.js';
import { createLog } from './common/log.js';
import { Schedule } from './common/schedule.js';
import { JobQueue } from './database/job-queue.js';
import { migrate } from './database/migrate.js';
import { createHttpApp } from './http/http-app.js';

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

export function closeOnSignal(app) {
  let closing;
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => (closing ??= app.close().then(() => process.exit(0))));
  }
}
