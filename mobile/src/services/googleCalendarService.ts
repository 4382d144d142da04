import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import type { Schemas } from '@/types/models';
import { callApi } from './apiClient';
import type { Mutation } from './queryClient';

type GoogleConnection = Schemas['GoogleConnectionDto'];

/** Android also opens the redirect as a deep link, so it is the path of the screen that connects. */
export const CONNECTIONS_PATH = 'calendar-connections';

const CONNECT_TIMEOUT_MS = 45_000;

/** Resolves with false if the user closes the consent page or refuses. */
async function connectGoogle(): Promise<boolean> {
  const redirectUri = makeRedirectUri({ path: CONNECTIONS_PATH });
  const { url, state } = await callApi((api) =>
    api.POST('/api/v1/google-calendar/authorizations', { body: { redirectUri } }),
  );
  // The server is the OAuth client, and `url` already holds its parameters.
  const request = new AuthRequest({ clientId: '', redirectUri, state, usePKCE: false });
  const result = await request.promptAsync({}, { url });
  const code = result.type === 'success' ? result.params.code : undefined;
  if (!code) return false;
  await callApi(
    (api) => api.PUT('/api/v1/google-calendar', { body: { state, code } }),
    CONNECT_TIMEOUT_MS,
  );
  return true;
}

export function useGoogleConnection(): UseQueryResult<GoogleConnection> {
  return useQuery({
    queryKey: ['googleConnection'],
    queryFn: () => callApi((api) => api.GET('/api/v1/google-calendar')),
  });
}

export function useConnectGoogle(): Mutation<void, boolean> {
  return useMutation({ mutationFn: connectGoogle });
}

export function useDisconnectGoogle(): Mutation<void> {
  return useMutation({ mutationFn: () => callApi((api) => api.DELETE('/api/v1/google-calendar')) });
}
