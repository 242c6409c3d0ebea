// The operator's entry: `npm run admin -- COMMAND`.
import { NestFactory } from '@nestjs/core';
import { AdminModule } from './admin/admin.module.js';
import { operatorCommands } from './admin/commands.js';
import { OperatorService } from './admin/operator.service.js';
import { Clock } from './common/clock.js';
import { createLog } from './common/log.js';
import { Settings } from './common/settings.js';
import { migrate } from './database/migrate.js';

async function run(use) {
  const settings = new Settings(process.env);
  await migrate(settings.DATABASE_URL);
  const root = AdminModule.forRoot({ settings, clock: new Clock(), log: createLog(settings.LOG_LEVEL) });
  const app = await NestFactory.createApplicationContext(root, { logger: false, abortOnError: false });
  try {
    console.log(await use(app.get(OperatorService)));
  } finally {
    await app.close();
  }
}

try {
  await operatorCommands(run).parseAsync();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
