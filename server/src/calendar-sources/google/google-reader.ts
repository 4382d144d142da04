import { Injectable } from '@nestjs/common';
import type { BusyPeriod, ImportSettings } from '../busy-period.js';
import { SyncError } from '../sync-error.js';
import { GoogleAccountsRepository } from './google-accounts.repository.js';
import { type GoogleCalendar, GoogleCalendarApi } from './google-calendar-api.js';
import { GoogleOAuth, type OAuthClient } from './google-oauth.js';

/** Reads with a user's stored token, and records when Google no longer accepts it. */
@Injectable()
export class GoogleReader {
  constructor(
    private readonly accountsRepository: GoogleAccountsRepository,
    private readonly calendarApi: GoogleCalendarApi,
    private readonly googleOAuth: GoogleOAuth,
  ) {}

  listCalendars(userId: string): Promise<GoogleCalendar[]> {
    return this.runAsUser(userId, (client) => this.calendarApi.listCalendars(client));
  }

  listBusyPeriods(
    userId: string,
    calendarId: string,
    settings: ImportSettings,
  ): Promise<BusyPeriod[]> {
    return this.runAsUser(userId, (client) =>
      this.calendarApi.listBusyPeriods(client, calendarId, settings),
    );
  }

  private async runAsUser<Result>(
    userId: string,
    sendRequests: (client: OAuthClient) => Promise<Result>,
  ): Promise<Result> {
    const account = await this.accountsRepository.findAccount(userId);
    if (!account || account.needsReconnect) throw new SyncError('GOOGLE_RECONNECT');
    const { encryptedRefreshToken } = account;
    try {
      return await sendRequests(this.googleOAuth.createAuthorizedClient(encryptedRefreshToken));
    } catch (error) {
      if (error instanceof SyncError && error.code === 'GOOGLE_RECONNECT') {
        await this.accountsRepository.markTokenRefused(userId, encryptedRefreshToken);
      }
      throw error;
    }
  }
}
