import { randomInt } from 'node:crypto';
import { HttpStatus, Injectable } from '@nestjs/common';
import type { Session } from '../common/access/member.js';
import { Database } from '../common/database/database.js';
import { ApiError, BadRequestError } from '../common/errors/api-error.js';
import { JobQueue } from '../common/jobs/job-queue.js';
import { hashToken } from '../common/security/tokens.js';
import { SEND_EMAIL_JOB } from '../mail/email.js';
import { renderEmail } from '../mail/layout/render-email.js';
import { UsersService } from '../users/users.service.js';
import { buildCodeEmail } from './build-code-email.js';
import type { ResetPasswordDto, SessionDto, SignInDto, SignUpDto } from './dto/auth.dto.js';
import { type CodePurpose, EmailCodesRepository } from './email-codes.repository.js';
import { SessionsService } from './sessions.service.js';

class InvalidCodeError extends BadRequestError {
  constructor() {
    super('INVALID_CODE', 'code is wrong, expired or out of attempts');
  }
}

/** The hash includes the recipient, so that a code is invalid after a change of email. */
function hashCode(email: string, code: string): Buffer {
  return hashToken(`${email}:${code}`);
}

@Injectable()
export class AuthService {
  constructor(
    private readonly database: Database,
    private readonly jobQueue: JobQueue,
    private readonly emailCodesRepository: EmailCodesRepository,
    private readonly sessionsService: SessionsService,
    private readonly usersService: UsersService,
  ) {}

  signUp({ email, password, displayName }: SignUpDto): Promise<SessionDto> {
    return this.database.runInTransaction(async () => {
      const name = displayName ?? email.slice(0, email.indexOf('@'));
      const user = await this.usersService.createUser(email, password, name);
      await this.sendCode(user.id, email, 'verify_email');
      return this.startSession(user.id);
    });
  }

  async signIn({ email, password }: SignInDto): Promise<SessionDto> {
    const userId = await this.usersService.findUserIdByCredentials(email, password);
    if (!userId) {
      throw new ApiError(
        HttpStatus.UNAUTHORIZED,
        'INVALID_CREDENTIALS',
        'email and password do not match an account',
      );
    }
    return this.startSession(userId);
  }

  /** Also clears the push token, so that the signed-out device receives no notifications. */
  async signOut(session: Session): Promise<void> {
    await this.usersService.setPushToken(session.userId, null);
    await this.sessionsService.revokeSession(session);
  }

  async resendVerificationCode(userId: string): Promise<void> {
    const user = await this.usersService.getUser(userId);
    if (!user.emailVerified) await this.sendCode(userId, user.email, 'verify_email');
  }

  async verifyEmail(userId: string, code: string): Promise<void> {
    const { email } = await this.usersService.getUser(userId);
    await this.redeemCode(userId, 'verify_email', hashCode(email, code));
    await this.usersService.markEmailVerified(userId, email);
  }

  /** Succeeds for an unknown email too, so that the response does not reveal registration. */
  async requestPasswordReset(email: string): Promise<void> {
    const userId = await this.usersService.findUserIdByEmail(email);
    if (userId) await this.sendCode(userId, email, 'reset_password');
  }

  async resetPassword({ email, code, password }: ResetPasswordDto): Promise<SessionDto> {
    const userId = await this.usersService.findUserIdByEmail(email);
    if (!userId) throw new InvalidCodeError();
    // Outside the transaction: a rollback would not count a failed attempt.
    await this.redeemCode(userId, 'reset_password', hashCode(email, code));
    return this.database.runInTransaction(async () => {
      await this.usersService.setPassword(userId, password);
      await this.usersService.markEmailVerified(userId, email);
      await this.usersService.setPushToken(userId, null);
      await this.sessionsService.revokeUserSessions(userId);
      return this.startSession(userId);
    });
  }

  private async startSession(userId: string): Promise<SessionDto> {
    const token = await this.sessionsService.createSession(userId);
    return { token, user: await this.usersService.getUser(userId) };
  }

  private sendCode(userId: string, email: string, purpose: CodePurpose): Promise<void> {
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    return this.database.runInTransaction(async () => {
      await this.emailCodesRepository.replaceCode(userId, purpose, hashCode(email, code));
      const content = buildCodeEmail(purpose, code);
      await this.jobQueue.enqueueJob(SEND_EMAIL_JOB, renderEmail(email, content));
    });
  }

  private async redeemCode(userId: string, purpose: CodePurpose, codeHash: Buffer): Promise<void> {
    const isMatch = await this.emailCodesRepository.attemptCode(userId, purpose, codeHash);
    if (!isMatch) throw new InvalidCodeError();
  }
}
