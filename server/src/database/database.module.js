import { Global, Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Settings } from '../common/settings.js';
import { dataSourceOptions } from './data-source.js';
import { DatabaseWatch } from './database-watch.js';
import { HealthController } from './health.controller.js';
import { JobQueue } from './job-queue.js';
import { preferIndexWalks } from './planner.js';
import { RateLimits } from './rate-limits.js';

@Global()
@Module({
  imports: [
    TypeOrmModule.forRootAsync({
      inject: [Settings, DatabaseWatch],
      useFactory: (settings, { poolOptions }) => ({
        ...dataSourceOptions(settings.DATABASE_URL),
        poolSize: 10,
        extra: { ...poolOptions, onConnect: preferIndexWalks },
        autoLoadEntities: true,
      }),
    }),
  ],
  controllers: [HealthController],
  providers: [DatabaseWatch, JobQueue, RateLimits],
  exports: [DatabaseWatch, JobQueue, RateLimits],
})
export class DatabaseModule {}
