import { HttpStatus, Injectable } from '@nestjs/common';
import type { Member } from '../../common/access/member.js';
import { Database } from '../../common/database/database.js';
import { ApiError } from '../../common/errors/api-error.js';
import { JobQueue } from '../../common/jobs/job-queue.js';
import { CalendarSourcesRepository } from '../calendar-sources.repository.js';
import type { ConnectGoogleDto, GoogleConnectionDto } from '../dto/google-calendar.dto.js';
import { SyncError } from '../sync-error.js';
import { SyncScheduler } from '../sync/sync-scheduler.js';
import { GoogleAccountsRepository } from './google-accounts.repository.js';
import {
  AuthorizationExpiredError,
  GoogleAuthorizationService,
} from './google-authorization.service.js';
import { type GoogleCalendar, GoogleCalendarApi } from './google-calendar-api.js';
import { GoogleOAuth, type Grant } from './google-oauth.js';
import { GoogleReader } from './google-reader.js';
import { REVOKE_TOKEN_JOB } from './revoke-token-job.js';

function convertToApiError({ code }: SyncError): ApiError {
  return code === 'GOOGLE_RECONNECT'
    ? new AuthorizationExpiredError('Google refused code with invalid_grant')
    : new ApiError(HttpStatus.BAD_GATEWAY, 'GOOGLE_UNAVAILABLE', `Google request failed: ${code}`);
}

/** A user's one Google account, and the sources that mirror its list of calendars. */
@Injectable()
export class GoogleConnectionService {
  constructor(
    private readonly database: Database,
    private readonly jobQueue: JobQueue,
    private readonly accountsRepository: GoogleAccountsRepository,
    private readonly sourcesRepository: CalendarSourcesRepository,
    private readonly authorizationService: GoogleAuthorizationService,
    private readonly calendarApi: GoogleCalendarApi,
    private readonly googleOAuth: GoogleOAuth,
    private readonly googleReader: GoogleReader,
    private readonly syncScheduler: SyncScheduler,
  ) {}

  async getConnection(userId: string): Promise<GoogleConnectionDto> {
    const account = await this.accountsRepository.findAccount(userId);
    if (!account) {
      return {
        status: this.googleOAuth.isConfigured ? 'disconnected' : 'unavailable',
        email: null,
      };
    }
    return {
      status: account.needsReconnect ? 'needs_reconnect' : 'connected',
      email: account.email,
    };
  }

  async connectAccount(member: Member, request: ConnectGoogleDto): Promise<GoogleConnectionDto> {
    try {
      const grant = await this.authorizationService.redeemAuthorization(member.userId, request);
      const calendars = await this.calendarApi.listCalendars(grant.client);
      await this.database.runInTransaction(() => this.saveConnection(member, grant, calendars));
    } catch (error) {
      throw error instanceof SyncError ? convertToApiError(error) : error;
    }
    return this.getConnection(member.userId);
  }

  /** A failure leaves the list as it is. The sync of each calendar then reports the cause. */
  async refreshCalendarList(member: Member): Promise<void> {
    try {
      const calendars = await this.googleReader.listCalendars(member.userId);
      await this.sourcesRepository.replaceGoogleSources(member, calendars);
    } catch (error) {
      if (!(error instanceof SyncError)) throw error;
    }
  }

  disconnectAccount(userId: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      const account = await this.accountsRepository.deleteAccount(userId);
      await this.sourcesRepository.deleteUserSources(userId, 'provider');
      if (!account) return;
      const { encryptedRefreshToken } = account;
      await this.jobQueue.enqueueJob(REVOKE_TOKEN_JOB, { encryptedRefreshToken });
    });
  }

  private async saveConnection(
    member: Member,
    grant: Grant,
    calendars: GoogleCalendar[],
  ): Promise<void> {
    // The id of the primary calendar is the account's address.
    const email = calendars.find((calendar) => calendar.isPrimary)?.id;
    if (!email) throw new SyncError('GOOGLE_FORBIDDEN');
    const storedAccount = await this.accountsRepository.findAccount(member.userId);
    const isSameAccount = storedAccount?.email === email;
    const token =
      grant.encryptedRefreshToken ?? (isSameAccount ? storedAccount.encryptedRefreshToken : null);
    if (!token) throw new AuthorizationExpiredError('Google issued no refresh_token');

    if (!isSameAccount) await this.disconnectAccount(member.userId);
    await this.accountsRepository.saveAccount(member.userId, email, token);
    await this.sourcesRepository.replaceGoogleSources(member, calendars);
    await this.syncScheduler.enqueueUserSources(member.userId);
  }
}
