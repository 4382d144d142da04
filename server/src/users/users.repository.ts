import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../common/database/database.js';
import type { UserDto } from './dto/user.dto.js';

export interface NewUser {
  email: string;
  displayName: string;
  passwordHash: string;
}

export interface Credentials {
  userId: string;
  passwordHash: string;
}

const USER_COLUMNS = sql`
  id, email, display_name AS "displayName", email_verified AS "emailVerified",
  push_token AS "pushToken", created_at AS "createdAt"`;

@Injectable()
export class UsersRepository {
  constructor(private readonly database: Database) {}

  /** Returns undefined when the email is already registered. */
  insertUser(user: NewUser): Promise<UserDto | undefined> {
    return this.database.queryOptionalRow(sql`
      INSERT INTO users (email, display_name, password_hash)
      VALUES (${user.email}, ${user.displayName}, ${user.passwordHash})
      ON CONFLICT (email) DO NOTHING
      RETURNING ${USER_COLUMNS}`);
  }

  getUser(userId: string): Promise<UserDto> {
    return this.database.queryRow(sql`SELECT ${USER_COLUMNS} FROM users WHERE id = ${userId}`);
  }

  findCredentials(email: string): Promise<Credentials | undefined> {
    return this.database.queryOptionalRow(sql`
      SELECT id AS "userId", password_hash AS "passwordHash" FROM users WHERE email = ${email}`);
  }

  async markEmailVerified(userId: string): Promise<void> {
    await this.database.executeStatement(sql`
      UPDATE users SET email_verified = true WHERE id = ${userId}`);
  }

  async updatePasswordHash(userId: string, passwordHash: string): Promise<void> {
    await this.database.executeStatement(sql`
      UPDATE users SET password_hash = ${passwordHash} WHERE id = ${userId}`);
  }
}
