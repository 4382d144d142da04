import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../../common/database/database.js';

interface GoogleAccount {
  email: string;
  encryptedRefreshToken: string;
  needsReconnect: boolean;
}

const ACCOUNT_COLUMNS = sql`
  email, encrypted_refresh_token AS "encryptedRefreshToken", needs_reconnect AS "needsReconnect"`;

@Injectable()
export class GoogleAccountsRepository {
  constructor(private readonly database: Database) {}

  findAccount(userId: string): Promise<GoogleAccount | undefined> {
    return this.database.queryOptionalRow(sql`
      SELECT ${ACCOUNT_COLUMNS} FROM google_accounts WHERE user_id = ${userId}`);
  }

  async saveAccount(userId: string, email: string, encryptedRefreshToken: string): Promise<void> {
    await this.database.executeStatement(sql`
      INSERT INTO google_accounts (user_id, email, encrypted_refresh_token)
      VALUES (${userId}, ${email}, ${encryptedRefreshToken})
      ON CONFLICT (user_id) DO UPDATE SET email = excluded.email,
        encrypted_refresh_token = excluded.encrypted_refresh_token, needs_reconnect = false`);
  }

  /** Has no effect if a reconnection has replaced the refused token in the meantime. */
  async markTokenRefused(userId: string, encryptedRefreshToken: string): Promise<void> {
    await this.database.executeStatement(sql`
      UPDATE google_accounts SET needs_reconnect = true
      WHERE user_id = ${userId} AND encrypted_refresh_token = ${encryptedRefreshToken}`);
  }

  deleteAccount(userId: string): Promise<GoogleAccount | undefined> {
    return this.database.queryOptionalRow(sql`
      DELETE FROM google_accounts WHERE user_id = ${userId} RETURNING ${ACCOUNT_COLUMNS}`);
  }

  async saveAuthorization(userId: string, stateHash: Buffer, redirectUri: string): Promise<void> {
    await this.database.executeStatement(sql`
      INSERT INTO google_authorizations (user_id, state_hash, redirect_uri, expires_at)
      VALUES (${userId}, ${stateHash}, ${redirectUri}, now() + interval '15 minutes')
      ON CONFLICT (user_id) DO UPDATE SET state_hash = excluded.state_hash,
        redirect_uri = excluded.redirect_uri, expires_at = excluded.expires_at`);
  }

  findAuthorization(stateHash: Buffer): Promise<{ redirectUri: string } | undefined> {
    return this.database.queryOptionalRow(sql`
      SELECT redirect_uri AS "redirectUri" FROM google_authorizations
      WHERE state_hash = ${stateHash}`);
  }

  /** Returns whether `userId` started this authorization, and it was neither used nor expired. */
  async consumeAuthorization(userId: string, stateHash: Buffer): Promise<boolean> {
    const rowCount = await this.database.executeStatement(sql`
      DELETE FROM google_authorizations
      WHERE user_id = ${userId} AND state_hash = ${stateHash} AND expires_at > now()`);
    return rowCount > 0;
  }
}
