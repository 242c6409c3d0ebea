import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { CommonModule } from '../common/common.module.js';
import { DatabaseModule } from '../database/database.module.js';
import { OperatorService } from './operator.service.js';

@Module({ imports: [DatabaseModule, AccountsModule], providers: [OperatorService] })
export class AdminModule {
  static forRoot(surroundings) {
    return { module: AdminModule, imports: [CommonModule.forRoot(surroundings)] };
  }
}
