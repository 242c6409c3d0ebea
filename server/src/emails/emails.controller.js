import { Bind, Body, Controller, Dependencies, Post } from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import { acceptedEmailSchema, emailSchema } from '@postlark/contract';
import { ApiIdempotencyKey, IdempotencyKey } from '../accounts/idempotency-key.js';
import { Callers, CurrentCaller, Endpoint } from '../common/endpoint.js';
import { EmailsService } from './emails.service.js';

@Controller('emails')
@Dependencies(EmailsService)
export class EmailsController {
  constructor(emails) {
    this.emails = emails;
  }

  @Post()
  @Endpoint('Send an email', { callers: Callers.senders, answer: acceptedEmailSchema })
  @ApiIdempotencyKey('A repeat within 24 hours gives the first answer, and sends nothing.')
  @RouteConfig({ bodyLimit: 2 * 1024 * 1024, countsRefusals: true })
  @Bind(CurrentCaller(), Body({ schema: emailSchema }), IdempotencyKey())
  send(caller, body, idempotencyKey) {
    return this.emails.accept(caller, body, idempotencyKey);
  }
}
