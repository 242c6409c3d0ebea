import { Bind, Body, Controller, Delete, Dependencies, Get, Post } from '@nestjs/common';
import { apiKeySchema, keyListSchema, newKeyResultSchema, newKeySchema } from '@postlark/contract';
import { ApiIdempotencyKey, IdempotencyKey } from '../accounts/idempotency-key.js';
import { Callers, CurrentCaller, Endpoint, IdOf } from '../common/endpoint.js';
import { KeysService } from './keys.service.js';

@Controller('keys')
@Dependencies(KeysService)
export class KeysController {
  constructor(keys) {
    this.keys = keys;
  }

  @Get()
  @Endpoint('List the API keys', { callers: Callers.users, answer: keyListSchema })
  @Bind(CurrentCaller())
  list({ accountId }) {
    return this.keys.list(accountId);
  }

  @Post()
  @Endpoint('Create an API key', { callers: Callers.users, answer: newKeyResultSchema, status: 201 })
  @ApiIdempotencyKey('A repeat within 24 hours gives 409 key_already_created, with the key and no secret.')
  @Bind(CurrentCaller(), Body({ schema: newKeySchema }), IdempotencyKey())
  create(caller, form, idempotencyKey) {
    return this.keys.create(caller, form, idempotencyKey);
  }

  @Delete(':id')
  @Endpoint('Revoke an API key', { callers: Callers.users, answer: apiKeySchema })
  @Bind(CurrentCaller(), IdOf('key'))
  revoke({ accountId }, id) {
    return this.keys.revoke(accountId, id);
  }
}
