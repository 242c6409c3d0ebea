import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { KeysModule } from '../keys/keys.module.js';
import { SessionsModule } from '../sessions/sessions.module.js';
import { CallersGuard } from './callers.guard.js';

@Module({
  imports: [KeysModule, SessionsModule],
  providers: [{ provide: APP_GUARD, useClass: CallersGuard }],
})
export class AuthModule {}
