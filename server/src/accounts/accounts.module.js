import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccountController } from './account.controller.js';
import { Account } from './account.entity.js';
import { AccountsService } from './accounts.service.js';
import { IdempotencyRecord } from './idempotency-record.entity.js';
import { IdempotencyService } from './idempotency.service.js';
import { User } from './user.entity.js';
import { UsersService } from './users.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Account, User, IdempotencyRecord])],
  controllers: [AccountController],
  providers: [AccountsService, UsersService, IdempotencyService],
  exports: [AccountsService, UsersService, IdempotencyService],
})
export class AccountsModule {}
