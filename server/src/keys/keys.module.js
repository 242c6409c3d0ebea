import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccountsModule } from '../accounts/accounts.module.js';
import { MailModule } from '../mail/mail.module.js';
import { ApiKey } from './api-key.entity.js';
import { KeyAuthenticator } from './key-authenticator.js';
import { KeysController } from './keys.controller.js';
import { KeysService } from './keys.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([ApiKey]), AccountsModule, MailModule],
  controllers: [KeysController],
  providers: [KeysService, KeyAuthenticator],
  exports: [KeyAuthenticator],
})
export class KeysModule {}
