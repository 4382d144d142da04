import { calendar, type calendar_v3 } from '@googleapis/calendar';
import { Injectable } from '@nestjs/common';
import { AppOptions } from '../../common/config/app-options.js';
import { assertOccurrenceCount, type BusyPeriod, type ImportSettings } from '../busy-period.js';
import { SyncError } from '../sync-error.js';
import { convertGoogleEvent } from './convert-google-event.js';
import { convertGoogleError, isTemporaryError } from './google-errors.js';
import type { OAuthClient } from './google-oauth.js';

export interface GoogleCalendar {
  id: string;
  name: string;
  isPrimary: boolean;
}

type PageRequest<Item> = (
  api: calendar_v3.Calendar,
  pageToken: string | undefined,
) => Promise<{ data: { items?: Item[]; nextPageToken?: string | null } }>;

const MAX_RETRY_COUNT = 3;
// Titles, descriptions and the names of attendees are never requested.
const EVENT_FIELDS =
  'nextPageToken,items(id,iCalUID,status,eventType,transparency,start,end,attendees(self,responseStatus))';

/** Reads from Google Calendar. Every failure is a SyncError. */
@Injectable()
export class GoogleCalendarApi {
  constructor(private readonly options: AppOptions) {}

  async listCalendars(client: OAuthClient): Promise<GoogleCalendar[]> {
    const entries = await this.listAllPages(client, (api, pageToken) =>
      api.calendarList.list({ maxResults: 250, showHidden: true, pageToken }),
    );
    return entries.flatMap(({ id, summary, summaryOverride, primary }) =>
      id ? { id, name: summaryOverride ?? summary ?? id, isPrimary: primary === true } : [],
    );
  }

  async listBusyPeriods(
    client: OAuthClient,
    calendarId: string,
    settings: ImportSettings,
  ): Promise<BusyPeriod[]> {
    const events = await this.listAllPages(client, (api, pageToken) =>
      api.events.list({
        calendarId,
        singleEvents: true,
        timeMin: new Date(settings.window.startMs).toISOString(),
        timeMax: new Date(settings.window.endMs).toISOString(),
        maxResults: 2500,
        fields: EVENT_FIELDS,
        pageToken,
      }),
    );
    return events.flatMap((event) => convertGoogleEvent(event, settings) ?? []);
  }

  /** A page can be empty while more remain, so only a missing token ends the list. */
  private async listAllPages<Item>(
    client: OAuthClient,
    requestPage: PageRequest<Item>,
  ): Promise<Item[]> {
    const api = this.createApi(client);
    const items: Item[] = [];
    let pageToken: string | undefined;
    do {
      const { data } = await requestPage(api, pageToken).catch((error: unknown) => {
        throw convertGoogleError(error);
      });
      // The client returns a body that is not JSON as a string, which would read as an empty list.
      if (typeof data !== 'object') throw new SyncError('GOOGLE_UNAVAILABLE');
      items.push(...(data.items ?? []));
      assertOccurrenceCount(items.length);
      pageToken = data.nextPageToken ?? undefined;
    } while (pageToken);
    return items;
  }

  private createApi(client: OAuthClient): calendar_v3.Calendar {
    const { googleEndpoints, downloadTimeoutMs } = this.options.calendars;
    return calendar({
      version: 'v3',
      auth: client,
      rootUrl: googleEndpoints?.rootUrl,
      signal: AbortSignal.timeout(downloadTimeoutMs),
      retryConfig: {
        shouldRetry: (error) =>
          isTemporaryError(error) &&
          (error.config.retryConfig?.currentRetryAttempt ?? 0) < MAX_RETRY_COUNT,
      },
    });
  }
}
