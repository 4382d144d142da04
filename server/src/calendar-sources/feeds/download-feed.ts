import axios, { type AxiosError, isAxiosError } from 'axios';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import type { CalendarOptions } from '../calendar-options.js';
import { SyncError } from '../sync-error.js';

const MAX_FEED_BYTES = 10 * 1024 * 1024;
const MAX_REDIRECT_COUNT = 5;

function convertToSyncError({ code, message, response }: AxiosError): SyncError {
  if (code === 'ERR_FR_TOO_MANY_REDIRECTS') return new SyncError('TOO_MANY_REDIRECTS');
  // Neither axios nor the filtering agent gives these two failures a code of their own.
  if (message.startsWith('maxContentLength')) return new SyncError('TOO_LARGE');
  if (message.includes('is not allowed')) return new SyncError('PRIVATE_ADDRESS');
  if (!response) return new SyncError('UNREACHABLE');
  const { status } = response;
  if (status < 300) return new SyncError('INCOMPLETE');
  const isTemporary = status >= 500 || status === 408 || status === 429;
  return new SyncError(isTemporary ? 'SERVER_ERROR' : 'LINK_REFUSED', `error ${status}`);
}

/** Returns the decompressed body. A thrown SyncError does not contain `url`, which is a secret. */
export async function downloadFeed(url: string, options: CalendarOptions): Promise<Uint8Array> {
  const agentOptions = { allowIPAddressList: options.allowedFeedAddresses };
  // Unlike axios's timeout, the signal also ends a body that keeps arriving slowly.
  const signal = AbortSignal.timeout(options.downloadTimeoutMs);
  try {
    const response = await axios.get<Uint8Array>(url, {
      headers: { Accept: 'text/calendar, */*', 'User-Agent': 'Skiffbook calendar sync' },
      responseType: 'arraybuffer',
      maxContentLength: MAX_FEED_BYTES,
      maxRedirects: MAX_REDIRECT_COUNT,
      // The agents check the resolved address of every connection, which a proxy would conceal.
      httpAgent: new RequestFilteringHttpAgent(agentOptions),
      httpsAgent: new RequestFilteringHttpsAgent(agentOptions),
      proxy: false,
      signal,
    });
    return response.data;
  } catch (error) {
    if (signal.aborted) {
      throw new SyncError('TIMEOUT', `over ${options.downloadTimeoutMs / 1000} seconds`);
    }
    throw isAxiosError(error) ? convertToSyncError(error) : new SyncError('UNREACHABLE');
  }
}
