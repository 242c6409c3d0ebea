import { randomUUID } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../common/clock.js';
import { hashPassword } from './passwords.js';
import { User } from './user.entity.js';

export class EmailTakenError extends Error {}

/** Addresses given here have been through `userEmailSchema`, and passwords through `newPasswordSchema`. */
@Injectable()
@Dependencies(DataSource, Clock)
export class UsersService {
  constructor(dataSource, clock) {
    this.manager = dataSource.manager;
    this.clock = clock;
  }

  findByEmail(email) {
    return this.manager.findOneBy(User, { email });
  }

  /** @throws {EmailTakenError} */
  async add({ accountId, email, password, role }, manager = this.manager) {
    const passwordHash = await hashPassword(password);
    const user = { id: randomUUID(), accountId, email, role, passwordHash, createdAt: this.clock.now() };
    await manager.insert(User, user).catch((error) => {
      throw error.constraint === 'users_email' ? new EmailTakenError(`${email} already has a login.`) : error;
    });
    return user;
  }

  async setPassword(userId, password, manager) {
    await manager.update(User, userId, { passwordHash: await hashPassword(password) });
  }

  /** The user's sessions go with them. */
  async remove(userId) {
    await this.manager.delete(User, userId);
  }
}
