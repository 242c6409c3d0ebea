import { Bind, Body, Controller, Delete, Dependencies, Ip, Post } from '@nestjs/common';
import { sessionSchema, signedOutSchema, signInSchema } from '@postlark/contract';
import { Callers, CurrentCaller, Endpoint } from '../common/endpoint.js';
import { SessionsService } from './sessions.service.js';

@Controller('session')
@Dependencies(SessionsService)
export class SessionController {
  constructor(sessions) {
    this.sessions = sessions;
  }

  @Post()
  @Endpoint('Sign in, for 30 days', { callers: Callers.anyone, answer: sessionSchema })
  @Bind(Body({ schema: signInSchema }), Ip())
  signIn(login, networkAddress) {
    return this.sessions.signIn(login, networkAddress);
  }

  @Delete()
  @Endpoint('End this token', { callers: Callers.users, answer: signedOutSchema })
  @Bind(CurrentCaller())
  signOut(caller) {
    return this.sessions.end(caller.id);
  }
}
