import { Dependencies, Module } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccountsModule } from '../accounts/accounts.module.js';
import { MailModule } from '../mail/mail.module.js';
import { SessionsModule } from '../sessions/sessions.module.js';
import { AssetsController } from './assets.controller.js';
import { DeletionController } from './deletion.controller.js';
import { DeletionService } from './deletion.service.js';
import { LinkMailer } from './link-mailer.js';
import { Link } from './link.entity.js';
import { LinksController } from './links.controller.js';
import { LinksService } from './links.service.js';
import { servePages } from './serve-pages.js';

@Module({
  imports: [TypeOrmModule.forFeature([Link]), AccountsModule, MailModule, SessionsModule],
  controllers: [LinksController, DeletionController, AssetsController],
  providers: [LinksService, LinkMailer, DeletionService],
})
@Dependencies(HttpAdapterHost)
export class PagesModule {
  constructor(adapterHost) {
    this.adapterHost = adapterHost;
  }

  onModuleInit() {
    servePages(this.adapterHost.httpAdapter.getInstance());
  }
}
