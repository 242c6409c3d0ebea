import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccountsModule } from '../accounts/accounts.module.js';
import { DomainChecksService } from './domain-checks.service.js';
import { Domain } from './domain.entity.js';
import { DomainsController } from './domains.controller.js';
import { DomainsService } from './domains.service.js';
import { SendingDomains } from './sending-domains.js';

@Module({
  imports: [TypeOrmModule.forFeature([Domain]), AccountsModule],
  controllers: [DomainsController],
  providers: [DomainsService, DomainChecksService, SendingDomains],
  exports: [SendingDomains],
})
export class DomainsModule {}
