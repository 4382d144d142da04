import { expect, it } from 'vitest';
import {
  createMemberFixture,
  createOwnerFixture,
  type MemberFixture,
} from '../support/account-fixtures.js';
import { createApiClient } from '../support/api-client.js';
import { createTestApp } from '../support/test-app.js';
import { OPERATIONS, prepareCase, type RouteCase, sendRequest } from './route-case.js';
import { ROUTE_CASES } from './route-cases.js';

const app = await createTestApp();

const RECORD_CASES = ROUTE_CASES.filter(
  ({ access, route }) => access === 'member' && route.includes('{'),
);

/** Every caller but the anonymous one names the owner's business in X-Business-Id. */
async function createCallers(owner: MemberFixture) {
  const [otherOwner, revoked, mate, guide] = await Promise.all([
    createOwnerFixture(app),
    createMemberFixture(app, owner, 'guide'),
    createMemberFixture(app, owner, 'mate'),
    createMemberFixture(app, owner, 'guide'),
  ]);
  await revoked.api.post('/business/leave').expect(204);
  return {
    anonymous: app.anonymousApi,
    otherOwner: createApiClient(app.url, otherOwner.token, owner.business.id),
    revoked: revoked.api,
    mate: mate.api,
    guide: guide.api,
    owner: owner.api,
  };
}

function getExpectedStatuses({ access, statuses: [mate, guide, owner] }: RouteCase) {
  const nonMember = access === 'member' ? 403 : mate;
  return {
    anonymous: access === 'public' ? mate : 401,
    otherOwner: nonMember,
    revoked: nonMember,
    mate,
    guide,
    owner,
  };
}

it('has a case for every route in openapi.json', () => {
  expect(ROUTE_CASES.map(({ route }) => route).sort()).toEqual([...OPERATIONS.keys()].sort());
});

it.each(ROUTE_CASES)('answers each kind of caller on $route', async (routeCase) => {
  const { owner, request } = await prepareCase(app, routeCase);
  const statuses: Record<string, number> = {};

  for (const [caller, api] of Object.entries(await createCallers(owner))) {
    statuses[caller] = (await sendRequest(api, routeCase.route, request)).status;
  }

  expect(statuses).toEqual(getExpectedStatuses(routeCase));
});

it.each(RECORD_CASES)(
  'returns 404 for a record of another business on $route',
  async (routeCase) => {
    const { request } = await prepareCase(app, routeCase);
    const otherOwner = await createOwnerFixture(app);

    const response = await sendRequest(otherOwner.api, routeCase.route, request);

    expect(response.status).toBe(404);
  },
);
