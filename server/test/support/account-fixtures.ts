import { randomUUID } from 'node:crypto';
import { hashSync } from '@node-rs/argon2';
import sql from 'sql-template-tag';
import { SessionsService } from '../../src/auth/sessions.service.js';
import { createApiClient } from './api-client.js';
import type { TestApp } from './test-app.js';

export const PASSWORD = 'correct horse battery';
const PASSWORD_HASH = hashSync(PASSWORD);

export type MemberFixture = Awaited<ReturnType<typeof createOwnerFixture>>;

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

export async function createUserFixture(app: TestApp, displayName = 'Sam Rivera') {
  const email = generateEmail();
  const user = await app.database.queryRow<{ id: string }>(sql`
    INSERT INTO users (email, display_name, password_hash)
    VALUES (${email}, ${displayName}, ${PASSWORD_HASH}) RETURNING id`);
  const token = await app.nestApp.get(SessionsService).createSession(user.id);
  return { userId: user.id, email, token, api: createApiClient(app.url, token) };
}

export function buildBusinessRequest(overrides: object = {}) {
  return {
    name: 'Pine Island Charters',
    slug: randomUUID(),
    timeZone: 'America/New_York',
    currency: 'USD',
    homeWaters: 'Pine Island Sound',
    ...overrides,
  };
}

export async function createOwnerFixture(app: TestApp, businessOverrides: object = {}) {
  const user = await createUserFixture(app);
  const { body: business } = await user.api
    .post('/businesses', buildBusinessRequest(businessOverrides))
    .expect(201);
  return { ...user, business, api: createApiClient(app.url, user.token, business.id) };
}

/** Adds a new user, or `options.user`, to the business of `owner`. */
export async function createMemberFixture(
  app: TestApp,
  { business }: MemberFixture,
  role: 'guide' | 'mate',
  options: { user?: MemberFixture; canEditWebsite?: boolean } = {},
): Promise<MemberFixture> {
  const user =
    options.user ?? (await createUserFixture(app, role === 'guide' ? 'Alex Moreno' : 'Jo Tran'));
  await app.database.executeStatement(sql`
    INSERT INTO memberships (business_id, user_id, role, can_edit_website)
    VALUES (${business.id}, ${user.userId}, ${role}, ${options.canEditWebsite ?? false})`);
  return { ...user, business, api: createApiClient(app.url, user.token, business.id) };
}
