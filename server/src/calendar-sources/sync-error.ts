/** What a guide reads in the app and in the failure email. */
const DESCRIPTIONS_BY_CODE = {
  UNREACHABLE: 'We couldn’t reach that site. Check the link, or try again later.',
  TIMEOUT: 'The sync timed out. The site took too long to send the calendar.',
  PRIVATE_ADDRESS: 'That link leads to a private address. Use one that works on the open internet.',
  TOO_MANY_REDIRECTS: 'That link redirects more than 5 times. Copy a fresh one from the site.',
  LINK_REFUSED: 'That link no longer works. Copy a fresh one from the site.',
  SERVER_ERROR: 'The site is having trouble. We’ll keep trying.',
  TOO_LARGE: 'This calendar is too large. The limit is 10 MB.',
  NOT_A_CALENDAR: 'That link doesn’t lead to a calendar. Copy the site’s iCal or .ics link.',
  INCOMPLETE: 'The site sent only part of the calendar. We’ll keep trying.',
  INVALID_TIME: 'An event has a date or time that we can’t read. Fix it on the other calendar.',
  INVALID_RULE: 'An event repeats in a way that we can’t read. Fix it on the other calendar.',
  UNKNOWN_TIME_ZONE: 'An event uses a time zone that we don’t know. Fix it on the other calendar.',
  TOO_MANY_OCCURRENCES:
    'This calendar has too many events, or one that repeats too often. The limit is 20,000.',
  PARSE_TIMEOUT:
    'This calendar took more than 20 seconds to read. It may have too many repeating events.',
  GOOGLE_RECONNECT: 'Google signed Skiffbook out. Reconnect to keep this calendar in sync.',
  GOOGLE_FORBIDDEN: 'Your Google account no longer has access to this calendar.',
  GOOGLE_UNAVAILABLE: 'Google Calendar isn’t answering. We’ll keep trying.',
  UNEXPECTED: 'Something went wrong on our end. We’ll keep trying.',
};

const MAX_DETAIL_LENGTH = 80;

type SyncErrorCode = keyof typeof DESCRIPTIONS_BY_CODE;

/** A failed sync. `message` becomes the source's `lastError`, so it never contains the feed URL. */
export class SyncError extends Error {
  constructor(
    readonly code: SyncErrorCode,
    readonly detail?: string,
  ) {
    const printableDetail = detail
      ?.replace(/\p{Cc}/gu, '')
      .slice(0, MAX_DETAIL_LENGTH)
      .toWellFormed();
    super(DESCRIPTIONS_BY_CODE[code] + (printableDetail ? ` (${printableDetail})` : ''));
  }
}
