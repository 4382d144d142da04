import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../common/database/database.js';

export type CodePurpose = 'verify_email' | 'reset_password';

export const CODE_LIFETIME_MINUTES = 15;
const MAX_ATTEMPT_COUNT = 5;

@Injectable()
export class EmailCodesRepository {
  constructor(private readonly database: Database) {}

  async replaceCode(userId: string, purpose: CodePurpose, codeHash: Buffer): Promise<void> {
    await this.database.executeStatement(sql`
      INSERT INTO email_codes (user_id, purpose, code_hash, expires_at)
      VALUES (${userId}, ${purpose}, ${codeHash},
        now() + make_interval(mins => ${CODE_LIFETIME_MINUTES}))
      ON CONFLICT (user_id, purpose) DO UPDATE
      SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`);
  }

  /**
   * Counts an attempt and returns whether it matched; a match uses up all remaining attempts.
   * It is one statement, so that concurrent guesses cannot exceed the limit.
   */
  async attemptCode(userId: string, purpose: CodePurpose, codeHash: Buffer): Promise<boolean> {
    const attempt = await this.database.queryOptionalRow<{ isMatch: boolean }>(sql`
      UPDATE email_codes
      SET attempt_count =
        CASE WHEN code_hash = ${codeHash} THEN ${MAX_ATTEMPT_COUNT} ELSE attempt_count + 1 END
      WHERE user_id = ${userId} AND purpose = ${purpose}
        AND expires_at > now() AND attempt_count < ${MAX_ATTEMPT_COUNT}
      RETURNING code_hash = ${codeHash} AS "isMatch"`);
    return attempt?.isMatch ?? false;
  }
}
