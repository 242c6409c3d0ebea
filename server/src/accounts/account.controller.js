import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { accountSchema } from '@postlark/contract';
import { Callers, CurrentCaller, Endpoint } from '../common/endpoint.js';
import { AccountsService } from './accounts.service.js';

@Controller('account')
@Dependencies(AccountsService)
export class AccountController {
  constructor(accounts) {
    this.accounts = accounts;
  }

  @Get()
  @Endpoint('Read the account and its plan', { callers: Callers.users, answer: accountSchema })
  @Bind(CurrentCaller())
  read(caller) {
    return this.accounts.describe(caller);
  }
}
