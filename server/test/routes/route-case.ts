import { readFileSync } from 'node:fs';
import { resolvePackagePath } from '../../src/common/config/resolve-package-path.js';
import type { MemberFixture } from '../support/account-fixtures.js';
import type { ApiClient } from '../support/api-client.js';
import { createOpenBusinessFixture } from '../support/availability-fixtures.js';
import type { TestApp } from '../support/test-app.js';

export interface RouteContext {
  app: TestApp;
  owner: MemberFixture;
  trip: { id: string };
}

export interface RouteRequest {
  /** The path parameters, in order. */
  ids?: string[];
  /** The query of a GET, or the body of another method. */
  values?: Record<string, unknown>;
}

export interface RouteCase {
  /** As in openapi.json, such as `GET /trips/{id}`. */
  route: string;
  access: 'public' | 'session' | 'member';
  /** What a mate, a guide and the owner get, in that order, for the same request. */
  statuses: [number, number, number];
  /** Creates the owner's records that the request refers to. */
  prepareRequest?: (context: RouteContext) => RouteRequest | Promise<RouteRequest>;
}

function createCaseFactory(access: RouteCase['access']) {
  return (
    route: string,
    statuses: RouteCase['statuses'],
    prepareRequest?: RouteCase['prepareRequest'],
  ): RouteCase => ({ route, access, statuses, prepareRequest });
}

export const definePublicCase = createCaseFactory('public');
export const defineSessionCase = createCaseFactory('session');
export const defineMemberCase = createCaseFactory('member');

interface Operation {
  parameters: { name: string; in: string }[];
  requestBody?: { content: Record<string, { schema: { $ref?: string } }> };
}

const openApi = JSON.parse(readFileSync(resolvePackagePath('openapi.json'), 'utf8'));

export const OPERATIONS = new Map(
  Object.entries<Record<string, Operation>>(openApi.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(
      ([method, operation]) =>
        [`${method.toUpperCase()} ${path.replace('/api/v1', '')}` as string, operation] as const,
    ),
  ),
);

/** Lists the route's query parameters and body properties. */
export function listFieldNames(route: string) {
  const { parameters = [], requestBody } = OPERATIONS.get(route) ?? {};
  const schemaName = requestBody?.content['application/json']?.schema.$ref?.split('/').at(-1);
  return [
    ...parameters.filter((parameter) => parameter.in === 'query').map(({ name }) => name),
    ...Object.keys(schemaName ? openApi.components.schemas[schemaName].properties : {}),
  ];
}

export async function prepareCase(app: TestApp, { prepareRequest }: RouteCase) {
  const { owner, trip } = await createOpenBusinessFixture(app);
  return { owner, request: (await prepareRequest?.({ app, owner, trip })) ?? {} };
}

export function sendRequest(api: ApiClient, route: string, { ids = [], values }: RouteRequest) {
  const [method = '', template = ''] = route.split(' ');
  const path = ids.reduce((result, id) => result.replace(/\{\w+\}/, id), template);
  return api[method.toLowerCase() as keyof ApiClient](path, values);
}
