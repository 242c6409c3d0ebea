import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Domain } from './domain.entity.js';
import { SendingDomains } from './sending-domains.js';

@Module({
  imports: [TypeOrmModule.forFeature([Domain])],
  providers: [SendingDomains],
  exports: [SendingDomains],
})
export class DomainsModule {}
