import { UsersService } from '../../src/users/users.service.js';
import {
  buildBusinessRequest,
  createMemberFixture,
  createOwnerFixture,
  generateEmail,
  PASSWORD,
} from '../support/account-fixtures.js';
import {
  defineMemberCase,
  definePublicCase,
  defineSessionCase,
  type RouteContext,
  type RouteRequest,
} from './route-case.js';

const INVITE = { email: 'casey@example.com', role: 'guide', canEditWebsite: false };
const CONFIRMATION = { password: PASSWORD };

function referToInvite(values?: RouteRequest['values']) {
  return async ({ owner }: RouteContext) => ({
    ids: [(await owner.api.post('/invites', INVITE)).body.id],
    values,
  });
}

async function referToReceivedInvite({ app, owner }: RouteContext) {
  await app.nestApp.get(UsersService).markEmailVerified(owner.userId, owner.email);
  const sender = await createOwnerFixture(app);
  return { ids: [(await sender.api.post('/invites', { ...INVITE, email: owner.email })).body.id] };
}

async function createMembership({ app, owner }: RouteContext): Promise<string> {
  await createMemberFixture(app, owner, 'guide');
  return (await owner.api.get('/members')).body[1].id;
}

export const ACCOUNT_CASES = [
  definePublicCase('GET /health', [200, 200, 200]),
  definePublicCase('POST /auth/signup', [409, 409, 409], ({ owner }) => ({
    values: { email: owner.email, password: PASSWORD },
  })),
  definePublicCase('POST /auth/login', [200, 200, 200], ({ owner }) => ({
    values: { email: owner.email, password: PASSWORD },
  })),
  definePublicCase('POST /auth/forgot-password', [204, 204, 204], ({ owner }) => ({
    values: { email: owner.email },
  })),
  definePublicCase('POST /auth/reset-password', [400, 400, 400], ({ owner }) => ({
    values: { email: owner.email, code: '000000', password: PASSWORD },
  })),
  defineSessionCase('POST /auth/logout', [204, 204, 204]),
  defineSessionCase('POST /auth/resend-verification', [204, 204, 204]),
  defineSessionCase('POST /auth/verify-email', [400, 400, 400], () => ({
    values: { code: '000000' },
  })),

  defineSessionCase('GET /account', [200, 200, 200]),
  defineSessionCase('PATCH /account', [200, 200, 200], () => ({ values: { displayName: 'Sam' } })),
  defineSessionCase('DELETE /account', [400, 400, 400], () => ({ values: { password: 'wrong' } })),
  defineSessionCase('PUT /account/email', [400, 400, 400], () => ({
    values: { email: generateEmail(), password: 'wrong' },
  })),
  defineSessionCase('PUT /account/password', [204, 204, 204], () => ({
    values: { ...CONFIRMATION, newPassword: PASSWORD },
  })),
  defineSessionCase('PUT /account/push-token', [204, 204, 204], () => ({
    values: { pushToken: null },
  })),

  defineSessionCase('GET /business-options', [200, 200, 200]),
  defineSessionCase('POST /businesses', [409, 409, 409], ({ owner }) => ({
    values: buildBusinessRequest({ slug: owner.business.slug }),
  })),
  defineMemberCase('PATCH /business', [403, 403, 200], () => ({ values: { name: 'Renamed' } })),
  defineMemberCase('DELETE /business', [403, 403, 204], () => ({ values: CONFIRMATION })),
  defineMemberCase('POST /business/leave', [204, 204, 409]),
  defineMemberCase('POST /business/transfer', [403, 403, 204], async (context) => ({
    values: { ...CONFIRMATION, membershipId: await createMembership(context) },
  })),

  defineMemberCase('GET /members', [200, 200, 200]),
  defineMemberCase('GET /members/conflicts', [403, 403, 200], () => ({
    values: { localStart: '2099-06-10T08:00', durationMinutes: 240 },
  })),
  defineMemberCase('PATCH /members/{id}', [403, 403, 200], async (context) => ({
    ids: [await createMembership(context)],
    values: { role: 'mate' },
  })),
  defineMemberCase('POST /members/{id}/revoke', [403, 403, 200], async (context) => ({
    ids: [await createMembership(context)],
  })),

  defineMemberCase('GET /invites', [403, 403, 200]),
  defineMemberCase('POST /invites', [403, 403, 201], () => ({ values: INVITE })),
  defineMemberCase('PATCH /invites/{id}', [403, 403, 200], referToInvite({ role: 'mate' })),
  defineMemberCase('POST /invites/{id}/resend', [403, 403, 200], referToInvite()),
  defineMemberCase('POST /invites/{id}/revoke', [403, 403, 200], referToInvite()),
  defineSessionCase('GET /invites/received', [403, 403, 200], referToReceivedInvite),
  defineSessionCase('POST /invites/{id}/accept', [403, 403, 200], referToReceivedInvite),
  defineSessionCase('POST /invites/{id}/decline', [403, 403, 200], referToReceivedInvite),
];
