import { Global, Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Settings } from '../common/settings.js';
import { dataSourceOptions, poolOptions } from './data-source.js';
import { HealthController } from './health.controller.js';
import { JobQueue } from './job-queue.js';
import { RateLimits } from './rate-limits.js';

@Global()
@Module({
  imports: [
    TypeOrmModule.forRootAsync({
      inject: [Settings],
      useFactory: (settings) => ({
        ...dataSourceOptions(settings.DATABASE_URL),
        poolSize: 10,
        extra: poolOptions,
        autoLoadEntities: true,
      }),
    }),
  ],
  controllers: [HealthController],
  providers: [JobQueue, RateLimits],
  exports: [JobQueue, RateLimits],
})
export class DatabaseModule {}
