import { AccessEvents } from '../../src/common/access/access-events.js';
import { createMemberFixture } from './account-fixtures.js';
import type { ApiClient } from './api-client.js';
import { createBusinessFixture } from './booking-fixtures.js';
import type { TestApp } from './test-app.js';

export async function listMemberships(user: { api: ApiClient }) {
  return (await user.api.get('/account').expect(200)).body.memberships;
}

export async function getMembershipId(user: { api: ApiClient }): Promise<string> {
  return (await listMemberships(user))[0].id;
}

/** A business with one trip, its owner and a guide. `membershipId` is the guide's. */
export async function createTeamFixture(app: TestApp) {
  const { owner, trip } = await createBusinessFixture(app);
  const guide = await createMemberFixture(app, owner, 'guide');
  return { owner, guide, trip, membershipId: await getMembershipId(guide) };
}

/** Returns an array that receives the userId of every later access event. */
export function recordAccessEvents(app: TestApp) {
  const userIds: string[] = [];
  app.nestApp.get(AccessEvents).changes.addListener(({ userId }) => void userIds.push(userId));
  return userIds;
}
