import createClient, { type Client } from 'openapi-fetch';
import { useConnectivityStore } from '@/stores/connectivityStore';
import { endSession, useSessionStore } from '@/stores/sessionStore';
import type { paths } from '@/types/api';
import type { Schemas } from '@/types/models';
import { ApiError, isUnreachableStatus } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiResult<Data> {
  data?: Data;
  /** A string when a proxy, not the API, produced the response. */
  error?: Schemas['ErrorDto'] | string;
  response: Response;
}

type SendRequest<Data> = (client: Client<paths>) => Promise<ApiResult<Data>>;

let serverUrl = '';

export function setServerUrl(url: string): void {
  serverUrl = url;
}

/** `path` starts with a slash. */
export function buildServerUrl(path: string): string {
  return serverUrl + path;
}

/** Sends one request as the current session. Returns its data, or throws an ApiError. */
export async function callApi<Data>(
  sendRequest: SendRequest<Data>,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<Data> {
  const { token, businessId } = useSessionStore.getState();
  const headers = { Authorization: token && `Bearer ${token}`, 'X-Business-Id': businessId };
  const { data, error, response } = await sendWithTimeout(sendRequest, headers, timeoutMs);
  useConnectivityStore.setState({ isServerReachable: !isUnreachableStatus(response.status) });
  if (response.ok) return data as Data;

  const apiError = new ApiError({
    code: isUnreachableStatus(response.status) ? 'NETWORK_ERROR' : 'UNEXPECTED_RESPONSE',
    message: `Request failed with status ${response.status}`,
    ...(typeof error === 'object' && error),
    statusCode: response.status,
  });
  // A late response to an earlier session must not end the current one.
  if (apiError.code === 'UNAUTHORIZED' && useSessionStore.getState().token === token) endSession();
  throw apiError;
}

async function sendWithTimeout<Data>(
  sendRequest: SendRequest<Data>,
  headers: Record<string, string | null>,
  timeoutMs: number,
): Promise<ApiResult<Data>> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await sendRequest(
      createClient({ baseUrl: serverUrl, headers, signal: controller.signal }),
    );
  } catch (cause) {
    useConnectivityStore.setState({ isServerReachable: false });
    // Expo's fetch reports an abort as a generic FetchError, so the signal identifies a timeout.
    const code = controller.signal.aborted ? 'TIMEOUT' : 'NETWORK_ERROR';
    throw new ApiError({ statusCode: 0, code, message: String(cause) });
  } finally {
    clearTimeout(timer);
  }
}
