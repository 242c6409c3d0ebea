import { Bind, Controller, Dependencies, Get, Ip, Post, Query } from '@nestjs/common';
import { userEmailSchema } from '@postlark/contract';
import { z } from 'zod';
import { newPasswordSchema } from '../accounts/passwords.js';
import { LinkMailer } from './link-mailer.js';
import { LINK_HOURS, LinksService } from './links.service.js';
import { CurrentVisit, Page, readForm } from './page.js';

const EMAIL_FORM = { view: 'ask-email', schema: z.object({ email: userEmailSchema }) };
const PASSWORD_FORM = { view: 'choose-password', schema: z.object({ password: newPasswordSchema }) };

const Token = () => Query('token', { schema: z.string().trim().catch('') });

/** Signing up and resetting a password take the same steps: an address, a mailed link, a password. */
@Controller(Object.keys(LINK_HOURS))
@Dependencies(LinkMailer, LinksService)
export class LinksController {
  constructor(mailer, links) {
    Object.assign(this, { mailer, links });
  }

  @Get()
  @Page(EMAIL_FORM.view)
  askEmail() {}

  @Post()
  @Page('link-sent')
  @Bind(CurrentVisit(), Ip())
  async mailLink(visit, networkAddress) {
    const { email } = readForm(visit, EMAIL_FORM);
    await this.mailer.request({ purpose: visit.flow, to: email, language: visit.language }, networkAddress);
    return { email, hours: LINK_HOURS[visit.flow] };
  }

  @Get('confirm')
  @Page(PASSWORD_FORM.view)
  @Bind(CurrentVisit(), Token(), Ip())
  async askPassword(visit, token, networkAddress) {
    const { email } = await this.links.open(visit.flow, token, networkAddress);
    return { email };
  }

  @Post('confirm')
  @Page('password-set')
  @Bind(CurrentVisit(), Token(), Ip())
  async setPassword(visit, token, networkAddress) {
    const link = await this.links.open(visit.flow, token, networkAddress);
    const { password } = readForm(visit, PASSWORD_FORM, link.email);
    await this.links.use(link, password);
    return { email: link.email };
  }
}
