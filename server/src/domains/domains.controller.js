import { Bind, Body, Controller, Delete, Dependencies, Get, Post } from '@nestjs/common';
import { domainListSchema, domainSchema, newDomainSchema, removedDomainSchema } from '@postlark/contract';
import { Callers, CurrentCaller, Endpoint, IdOf } from '../common/endpoint.js';
import { DomainsService } from './domains.service.js';

@Controller('domains')
@Dependencies(DomainsService)
export class DomainsController {
  constructor(domains) {
    this.domains = domains;
  }

  @Get()
  @Endpoint('List the sending domains', { callers: Callers.usersAndFullKeys, answer: domainListSchema })
  @Bind(CurrentCaller())
  list({ accountId }) {
    return this.domains.list(accountId);
  }

  @Post()
  @Endpoint('Add a sending domain', { callers: Callers.usersAndFullKeys, answer: domainSchema, status: 201 })
  @Bind(CurrentCaller(), Body({ schema: newDomainSchema }))
  add({ accountId }, form) {
    return this.domains.add(accountId, form);
  }

  @Post(':id/check')
  @Endpoint('Look a domain’s records up now', { callers: Callers.usersAndFullKeys, answer: domainSchema })
  @Bind(CurrentCaller(), IdOf('domain'))
  check({ accountId }, id) {
    return this.domains.checkNow(accountId, id);
  }

  @Delete(':id')
  @Endpoint('Remove a domain, and fail its queued mail', {
    callers: Callers.owner,
    answer: removedDomainSchema,
  })
  @Bind(CurrentCaller(), IdOf('domain'))
  remove({ accountId }, id) {
    return this.domains.remove(accountId, id);
  }
}
