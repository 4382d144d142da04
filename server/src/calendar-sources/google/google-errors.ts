import { SyncError } from '../sync-error.js';

/** The part of the client's errors that is read here. The token endpoint's `error` is a string. */
interface GoogleError {
  response?: { status: number; data?: { error?: string | { errors?: { reason?: string }[] } } };
}

/** True for 429, 5xx and the 403 with which Google reports a rate limit. */
export function isTemporaryError({ response }: GoogleError): boolean {
  if (!response) return false;
  const body = response.data?.error;
  const reason = typeof body === 'object' ? body.errors?.[0]?.reason : undefined;
  return (
    response.status === 429 ||
    response.status >= 500 ||
    (response.status === 403 && /(limit|quota)Exceeded$/i.test(reason ?? ''))
  );
}

export function isAlreadyRevokedError(error: unknown): boolean {
  return (error as GoogleError).response?.data?.error === 'invalid_token';
}

/** The client's own errors hold the request with its tokens, so they must not reach a log. */
export function convertGoogleError(error: unknown): SyncError {
  if (error instanceof SyncError) return error;
  const { response } = error as GoogleError;
  if (response?.data?.error === 'invalid_grant') return new SyncError('GOOGLE_RECONNECT');
  const isRefused = response?.status === 403 || response?.status === 404;
  if (isRefused && !isTemporaryError({ response })) return new SyncError('GOOGLE_FORBIDDEN');
  return new SyncError('GOOGLE_UNAVAILABLE', response && `error ${response.status}`);
}
