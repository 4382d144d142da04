import { IsBoolean, IsIn } from 'class-validator';
import { IsOmittable, IsText } from '../../common/validation/value-validators.js';

export class CalendarSourceDto {
  id: string;
  userId: string;
  /** A `provider` source is a Google calendar. */
  kind: 'provider' | 'ical';
  externalCalendarId: string | null;
  url: string | null;
  name: string;
  enabled: boolean;
  /** The zone of all-day dates and floating times. */
  timeZone: string;
  /** Whether all-day events that are marked free leave their day open. */
  ignoreFreeAllDay: boolean;
  /** The time of the last successful sync. */
  lastSyncAt: string | null;
  /** Why the last sync failed, in the guide's words. */
  lastError: string | null;
  /** Syncs have been failing for an hour or longer. */
  hasFailureAlert: boolean;
  isSyncing: boolean;
  busyTimeCount: number;
}

export class CreateCalendarSourceDto {
  @IsIn(['ical'])
  kind: 'ical';

  @IsText({ maxLength: 100 })
  name: string;

  @IsText({ maxLength: 2000 })
  url: string;
}

export class UpdateCalendarSourceDto {
  @IsOmittable()
  @IsText({ maxLength: 100 })
  name?: string;

  @IsOmittable()
  @IsText({ maxLength: 2000 })
  url?: string;

  @IsOmittable()
  @IsBoolean()
  enabled?: boolean;

  @IsOmittable()
  @IsBoolean()
  ignoreFreeAllDay?: boolean;
}
