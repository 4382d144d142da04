import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../common/database/database.js';
import { matchPendingInvites } from '../team/match-pending-invites.js';
import type { UserDto } from './dto/user.dto.js';

interface NewUser {
  email: string;
  displayName: string;
  passwordHash: string;
}

interface Credentials {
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
      SELECT id AS "userId", password_hash AS "passwordHash" FROM users
      WHERE email = ${email} AND deleted_at IS NULL`);
  }

  async hasPendingInvite(userId: string): Promise<boolean> {
    const rowCount = await this.database.executeStatement(sql`
      SELECT FROM users JOIN invites invite ON ${matchPendingInvites(sql`users.email`)}
      WHERE users.id = ${userId} LIMIT 1`);
    return rowCount > 0;
  }

  /** Does nothing if the user's email is no longer `email`. */
  async markEmailVerified(userId: string, email: string): Promise<void> {
    await this.database.executeStatement(sql`
      UPDATE users SET email_verified = true WHERE id = ${userId} AND email = ${email}`);
  }

  async updatePasswordHash(userId: string, passwordHash: string): Promise<void> {
    await this.database.executeStatement(sql`
      UPDATE users SET password_hash = ${passwordHash} WHERE id = ${userId}`);
  }

  updateDisplayName(userId: string, displayName: string): Promise<UserDto> {
    return this.database.queryRow(sql`
      UPDATE users SET display_name = ${displayName} WHERE id = ${userId}
      RETURNING ${USER_COLUMNS}`);
  }

  /** Returns undefined when another user has the email. */
  updateEmail(userId: string, email: string): Promise<UserDto | undefined> {
    return this.database.queryOptionalRow(sql`
      UPDATE users SET email = ${email}, email_verified = email_verified AND email = ${email}
      WHERE id = ${userId} AND NOT EXISTS (SELECT FROM users WHERE email = ${email} AND id <> ${userId})
      RETURNING ${USER_COLUMNS}`);
  }

  /** A token identifies a device, so it is removed from whoever used that device before. */
  async updatePushToken(userId: string, pushToken: string | null): Promise<void> {
    await this.database.executeStatement(sql`
      UPDATE users SET push_token = CASE WHEN id = ${userId} THEN ${pushToken} END
      WHERE id = ${userId} OR push_token = ${pushToken}`);
  }

  async anonymizeUser(userId: string): Promise<void> {
    await this.database.executeStatement(sql`
      UPDATE users
      SET email = gen_random_uuid() || '@deleted.invalid', display_name = 'Former member',
        password_hash = '', email_verified = false, push_token = NULL, deleted_at = now()
      WHERE id = ${userId}`);
  }
}
