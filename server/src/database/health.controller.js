import { Controller, Dependencies, Get } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { z } from 'zod';
import { Callers, Endpoint } from '../common/endpoint.js';

@Controller('health')
@Dependencies(DataSource)
export class HealthController {
  constructor(dataSource) {
    this.dataSource = dataSource;
  }

  @Get()
  @Endpoint('Check that the server reaches its database', {
    callers: Callers.anyone,
    answer: z.object({ status: z.literal('ok') }),
  })
  async check() {
    await this.dataSource.query('SELECT 1');
    return { status: 'ok' };
  }
}
