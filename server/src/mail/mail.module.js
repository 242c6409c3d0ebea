import { Module } from '@nestjs/common';
import { NoticesService } from './notices.service.js';
import { Relay } from './relay.js';

@Module({ providers: [Relay, NoticesService], exports: [Relay, NoticesService] })
export class MailModule {}
