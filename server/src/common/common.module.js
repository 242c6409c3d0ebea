import { Module } from '@nestjs/common';
import { Clock } from './clock.js';
import { LOG } from './log.js';
import { Schedule } from './schedule.js';
import { Settings } from './settings.js';

@Module({})
export class CommonModule {
  static forRoot({ settings, clock, log }) {
    const providers = [
      { provide: Settings, useValue: settings },
      { provide: Clock, useValue: clock },
      { provide: LOG, useValue: log },
      Schedule,
    ];
    return { module: CommonModule, global: true, providers, exports: providers };
  }
}
