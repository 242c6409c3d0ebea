import { Module } from '@nestjs/common';
import { SendsModule } from '../sends/sends.module.js';
import { ReturnsService } from './returns.service.js';

@Module({ imports: [SendsModule], providers: [ReturnsService] })
export class ReturnsModule {}
