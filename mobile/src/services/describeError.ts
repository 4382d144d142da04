import { ApiError } from './ApiError';

const FALLBACK_MESSAGE = 'Something went wrong on our end. Try again in a moment.';

const MESSAGES_BY_CODE: Record<string, string> = {
  NETWORK_ERROR: 'This needs a signal. Try again when you’re connected.',
  TIMEOUT: 'That took too long. Check your signal and try again.',
  TOO_MANY_REQUESTS: 'That’s too many tries. Wait a while, then try again.',
  BAD_REQUEST: 'That link or request isn’t valid. Go back and try again.',
  VALIDATION_FAILED: 'Some of these details aren’t valid. Check them and try again.',
  UNAUTHORIZED: 'You’ve been signed out. Sign in to continue.',
  FORBIDDEN: 'Your role doesn’t allow that. Ask the business owner.',
  MEMBERSHIP_REQUIRED: 'You’re no longer on this team.',
  NOT_FOUND: 'This was removed, or you no longer have access to it.',
  INVALID_CREDENTIALS: 'That email and password don’t match.',
  EMAIL_TAKEN: 'That email already has an account.',
  INVALID_CODE: 'That code is wrong or has expired. Check it, or send a new one.',
  SLUG_TAKEN: 'Another guide already has that address. Try a different one.',
  UNKNOWN_TIME_ZONE: 'Choose your time zone from the list.',
  BOOKING_CONFLICT: 'That time is taken. Pick another one.',
  CAPACITY_EXCEEDED: 'That’s more guests than this trip takes.',
  SKIPPED_LOCAL_TIME: 'The clocks go forward that night and skip this time. Pick another one.',
  INVALID_TIME_RANGE: 'The end must be after the start.',
  INVALID_ASSIGNEE: 'Someone on this trip can no longer work it. Assign another person.',
  ACTION_NOT_ALLOWED: 'This booking has changed since you opened it.',
  BALANCE_EXCEEDED: 'That’s more than the guest owes.',
  REPLAY_MISMATCH: 'Your first try was saved after all. Check it before adding another.',
  GUEST_EMAIL_TAKEN: 'Another guest already has that email.',
  GUEST_WITHOUT_EMAIL: 'This guest has no email address. Add one, or send a text.',
  INVALID_FEED_URL: 'That doesn’t look like a calendar link. It starts with https:// or webcal://.',
  FEED_ALREADY_CONNECTED: 'You’ve already added this calendar link.',
  TOO_MANY_FEEDS: 'You can add up to 50 calendar links. Remove one first.',
  GOOGLE_AUTHORIZATION_EXPIRED: 'That Google sign-in expired. Try connecting again.',
  GOOGLE_SCOPES_MISSING:
    'Skiffbook needs both calendar permissions. Connect again and check both boxes.',
  GOOGLE_UNAVAILABLE: 'Google Calendar isn’t answering. Try again in a moment.',
  OVERLAPPING_WINDOWS: 'Those hours overlap. Change or remove one of them.',
  INVALID_DATE_RANGE: 'The last day can’t be before the first.',
  DATE_STAYS_CLOSED: 'The whole business is closed that day, so it stays closed.',
  REPORT_TITLE_REQUIRED: 'Give your report a title.',
  REPORT_BODY_REQUIRED: 'Write a few words about the day.',
  REPORT_BODY_TOO_LARGE: 'This report is too long. Shorten it, or split it in two.',
  REPORT_BODY_TOO_DEEP: 'This report has too many lists inside lists. Simplify them.',
  WRONG_PASSWORD: 'That isn’t your current password.',
  ALREADY_MEMBER: 'That person is already on your team.',
  EMAIL_NOT_VERIFIED: 'Verify your email first. You can do that in Settings.',
  INVITE_NOT_PENDING: 'This invite has expired or was withdrawn. Ask the owner for a new one.',
  OWNER_REQUIRED: 'A business needs an owner. Transfer it or delete it first.',
  CURRENCY_FIXED: 'The currency can’t change once you have a booking.',
  INVALID_IMAGE: 'That file isn’t a photo we can read. Try another one.',
  PHOTO_TOO_LARGE: 'That photo is too large. The limit is 20 MB and 50 megapixels.',
  PHOTO_NOT_STORED:
    'Couldn’t prepare that photo. Check that it opens, and that your phone has free space.',
};

export function describeErrorCode(code: string): string {
  return MESSAGES_BY_CODE[code] ?? FALLBACK_MESSAGE;
}

/** Returns what went wrong in the user's words. */
export function describeError(error: unknown): string {
  return error instanceof ApiError ? describeErrorCode(error.code) : FALLBACK_MESSAGE;
}
