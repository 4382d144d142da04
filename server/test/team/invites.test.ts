import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { UsersService } from '../../src/users/users.service.js';
import {
  createMemberFixture,
  createOwnerFixture,
  createUserFixture,
} from '../support/account-fixtures.js';
import { getMembershipId, listMemberships } from '../support/team-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();

const DAY_MS = 86_400_000;

async function createVerifiedUserFixture() {
  const user = await createUserFixture(app, 'Casey Brooks');
  await app.nestApp.get(UsersService).markEmailVerified(user.userId, user.email);
  return user;
}

/** A pending invite as a guide with the website permission. */
async function createInviteFixture({ isVerified = true } = {}) {
  const owner = await createOwnerFixture(app);
  const invitee = await (isVerified ? createVerifiedUserFixture() : createUserFixture(app));
  const request = { email: invitee.email, role: 'guide', canEditWebsite: true };
  const { body: invite } = await owner.api.post('/invites', request).expect(201);
  return { owner, invitee, request, invite, path: `/invites/${invite.id}` };
}

function expireInvite({ id }: { id: string }) {
  return app.database.executeStatement(sql`
    UPDATE invites SET expires_at = now() - interval '1 second' WHERE id = ${id}`);
}

describe('the owner', () => {
  it('creates an invite that expires after 14 days', async () => {
    const { invite } = await createInviteFixture();

    expect((Date.parse(invite.expiresAt) - Date.now()) / DAY_MS).toBeCloseTo(14);
  });

  it('emails the invite', async () => {
    const { invitee } = await createInviteFixture();

    const email = await app.mailSink.waitForEmail(invitee.email, /join Pine Island Charters/);

    expect(email.text).toContain('Sam Rivera invited you to join the team as a guide');
  });

  it('replaces the invite to the same email in another case and spacing', async () => {
    const { owner, request, invite } = await createInviteFixture();

    await owner.api.post('/invites', {
      ...request,
      email: ` ${request.email.toUpperCase()} `,
      role: 'mate',
    });

    expect((await owner.api.get('/invites')).body).toMatchObject([{ id: invite.id, role: 'mate' }]);
  });

  it('gets 409 for the email of an active member', async () => {
    const { owner, request } = await createInviteFixture();

    const response = await owner.api.post('/invites', { ...request, email: owner.email });

    expect(response.body).toMatchObject({ statusCode: 409, code: 'ALREADY_MEMBER' });
  });

  it.each([{ role: 'owner' }, { email: 'casey' }, { canEditWebsite: 'yes' }])(
    'gets 400 for %o',
    async (overrides) => {
      const { owner, request } = await createInviteFixture();

      expect((await owner.api.post('/invites', { ...request, ...overrides })).status).toBe(400);
    },
  );

  it('sees an invite past expiresAt as expired', async () => {
    const { owner, invite } = await createInviteFixture();

    await expireInvite(invite);

    expect((await owner.api.get('/invites')).body).toMatchObject([{ status: 'expired' }]);
  });

  it('renews an expired invite by resending it', async () => {
    const { owner, invite, path } = await createInviteFixture();
    await expireInvite(invite);

    const response = await owner.api.post(`${path}/resend`);

    expect(response.body).toMatchObject({ id: invite.id, status: 'pending' });
  });

  it('emails a resent invite again', async () => {
    const { owner, invitee, path } = await createInviteFixture();

    await owner.api.post(`${path}/resend`);
    await app.waitForJobs();

    expect(app.mailSink.listEmails(invitee.email)).toHaveLength(2);
  });

  it('changes one field of an invite and keeps the other', async () => {
    const { owner, path } = await createInviteFixture();

    const response = await owner.api.patch(path, { canEditWebsite: false });

    expect(response.body).toMatchObject({ role: 'guide', canEditWebsite: false });
  });

  it.each(['resend', 'revoke'])('of another business gets 404 for %s', async (action) => {
    const { path } = await createInviteFixture();
    const otherOwner = await createOwnerFixture(app);

    expect((await otherOwner.api.post(`${path}/${action}`)).status).toBe(404);
  });
});

it('returns 403 when a guide creates an invite', async () => {
  const { owner, request } = await createInviteFixture();
  const guide = await createMemberFixture(app, owner, 'guide');

  expect((await guide.api.post('/invites', request)).status).toBe(403);
});

describe('a verified invitee', () => {
  it('lists the invite with the names of its business and owner', async () => {
    const { invitee } = await createInviteFixture();

    const response = await invitee.api.get('/invites/received');

    expect(response.body).toMatchObject([
      { businessName: 'Pine Island Charters', ownerName: 'Sam Rivera' },
    ]);
  });

  it('becomes an active member by accepting', async () => {
    const { invitee, path } = await createInviteFixture();

    await invitee.api.post(`${path}/accept`);

    expect(await listMemberships(invitee)).toMatchObject([
      { role: 'guide', canEditWebsite: true, status: 'active' },
    ]);
  });

  it('has no membership and no pending invite after declining', async () => {
    const { invitee, path } = await createInviteFixture();

    await invitee.api.post(`${path}/decline`);

    expect((await invitee.api.get('/account')).body).toMatchObject({
      memberships: [],
      hasPendingInvite: false,
    });
  });

  it('does not list an expired invite', async () => {
    const { invitee, invite } = await createInviteFixture();

    await expireInvite(invite);

    expect((await invitee.api.get('/invites/received')).body).toEqual([]);
  });

  it('cannot accept an expired invite', async () => {
    const { invitee, invite, path } = await createInviteFixture();
    await expireInvite(invite);

    expect((await invitee.api.post(`${path}/accept`)).body.code).toBe('INVITE_NOT_PENDING');
  });

  it('cannot accept a revoked invite', async () => {
    const { owner, invitee, path } = await createInviteFixture();
    await owner.api.post(`${path}/revoke`);

    expect((await invitee.api.post(`${path}/accept`)).body.code).toBe('INVITE_NOT_PENDING');
  });

  it('gets 404 for an invite to another email', async () => {
    const { path } = await createInviteFixture();
    const otherUser = await createVerifiedUserFixture();

    expect((await otherUser.api.post(`${path}/accept`)).status).toBe(404);
  });
});

describe('a revoked member', () => {
  async function createRevokedMemberFixture() {
    const fixture = await createInviteFixture();
    await fixture.invitee.api.post(`${fixture.path}/accept`).expect(200);
    await fixture.owner.api
      .post(`/members/${await getMembershipId(fixture.invitee)}/revoke`)
      .expect(200);
    return fixture;
  }

  it('cannot rejoin by accepting the same invite again', async () => {
    const { invitee, path } = await createRevokedMemberFixture();

    await invitee.api.post(`${path}/accept`);

    expect(await listMemberships(invitee)).toEqual([]);
  });

  it('rejoins with the role of a new invite', async () => {
    const { owner, invitee, request } = await createRevokedMemberFixture();
    const { body: invite } = await owner.api.post('/invites', { ...request, role: 'mate' });

    await invitee.api.post(`/invites/${invite.id}/accept`);

    expect(await listMemberships(invitee)).toMatchObject([{ role: 'mate' }]);
  });
});

describe('an unverified invitee', () => {
  it('has hasPendingInvite on the account', async () => {
    const { invitee } = await createInviteFixture({ isVerified: false });

    expect((await invitee.api.get('/account')).body.hasPendingInvite).toBe(true);
  });

  it('gets 403 for the list of invites', async () => {
    const { invitee } = await createInviteFixture({ isVerified: false });

    const response = await invitee.api.get('/invites/received');

    expect(response.body).toMatchObject({ statusCode: 403, code: 'EMAIL_NOT_VERIFIED' });
  });

  it.each(['accept', 'decline'])('gets 403 for %s', async (action) => {
    const { invitee, path } = await createInviteFixture({ isVerified: false });

    expect((await invitee.api.post(`${path}/${action}`)).status).toBe(403);
  });
});
