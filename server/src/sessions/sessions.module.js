import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccountsModule } from '../accounts/accounts.module.js';
import { CredentialsService } from './credentials.service.js';
import { SessionController } from './session.controller.js';
import { Session } from './session.entity.js';
import { SessionsService } from './sessions.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Session]), AccountsModule],
  controllers: [SessionController],
  providers: [CredentialsService, SessionsService],
  exports: [CredentialsService, SessionsService],
})
export class SessionsModule {}
