import supertest from 'supertest';

export type ApiClient = ReturnType<typeof createApiClient>;

export function createApiClient(serverUrl: string, token?: string, businessId?: string) {
  const agent = supertest(`${serverUrl}/api/v1`);
  const headers = {
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(businessId && { 'X-Business-Id': businessId }),
  };
  return {
    get: (path: string, query: object = {}) => agent.get(path).set(headers).query(query),
    post: (path: string, body?: object) => agent.post(path).set(headers).send(body),
    put: (path: string, body?: object) => agent.put(path).set(headers).send(body),
    patch: (path: string, body?: object) => agent.patch(path).set(headers).send(body),
    delete: (path: string, body?: object) => agent.delete(path).set(headers).send(body),
  };
}

/** Returns how often each HTTP status occurs, such as `{ 201: 1, 409: 49 }`. */
export function countStatuses(responses: { status: number }[]) {
  const counts: Record<number, number> = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
