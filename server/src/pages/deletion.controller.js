import { Bind, Controller, Dependencies, Get, Ip, Post } from '@nestjs/common';
import { signInSchema } from '@postlark/contract';
import { DeletionService } from './deletion.service.js';
import { CurrentVisit, Page, readForm } from './page.js';

const LOGIN_FORM = { view: 'delete-account', schema: signInSchema };

@Controller('delete-account')
@Dependencies(DeletionService)
export class DeletionController {
  constructor(deletion) {
    this.deletion = deletion;
  }

  @Get()
  @Page(LOGIN_FORM.view)
  askLogin() {}

  @Post()
  @Page('account-deleted')
  @Bind(CurrentVisit(), Ip())
  async delete(visit, networkAddress) {
    await this.deletion.deleteAccountOf(readForm(visit, LOGIN_FORM), networkAddress);
  }
}
