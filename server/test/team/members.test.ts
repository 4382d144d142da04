import { describe, expect, it } from 'vitest';
import {
  createMemberFixture,
  createOwnerFixture,
  type MemberFixture,
} from '../support/account-fixtures.js';
import {
  createBlockFixture,
  createBookingFixture,
  createBusinessFixture,
  getBooking,
  getCalendarDay,
} from '../support/booking-fixtures.js';
import {
  createTeamFixture,
  getMembershipId,
  listMemberships,
  recordAccessEvents,
} from '../support/team-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();

describe('listing members', () => {
  it('gives the owner every email, ordered by role', async () => {
    const owner = await createOwnerFixture(app);
    const mate = await createMemberFixture(app, owner, 'mate');
    const guide = await createMemberFixture(app, owner, 'guide');

    const response = await owner.api.get('/members');

    expect(response.body).toMatchObject([
      { email: owner.email },
      { email: guide.email },
      { email: mate.email },
    ]);
  });

  it('gives a guide no email', async () => {
    const { guide } = await createTeamFixture(app);

    expect((await guide.api.get('/members')).body).toMatchObject([
      { email: null },
      { email: null },
    ]);
  });
});

describe('changing a member', () => {
  it('applies the new permissions', async () => {
    const { owner, guide, membershipId } = await createTeamFixture(app);

    await owner.api.patch(`/members/${membershipId}`, { role: 'mate', canEditWebsite: true });

    expect(await listMemberships(guide)).toMatchObject([{ permissions: ['editWebsite'] }]);
  });

  it('publishes an access event', async () => {
    const { owner, guide, membershipId } = await createTeamFixture(app);
    const userIds = recordAccessEvents(app);

    await owner.api.patch(`/members/${membershipId}`, { role: 'mate' });

    expect(userIds).toEqual([guide.userId]);
  });

  it('returns 409 for the owner', async () => {
    const owner = await createOwnerFixture(app);

    const response = await owner.api.patch(`/members/${await getMembershipId(owner)}`, {
      role: 'mate',
    });

    expect(response.body).toMatchObject({ statusCode: 409, code: 'OWNER_REQUIRED' });
  });

  it('returns 404 for a member of another business', async () => {
    const { membershipId } = await createTeamFixture(app);
    const otherOwner = await createOwnerFixture(app);

    expect((await otherOwner.api.patch(`/members/${membershipId}`, { role: 'mate' })).status).toBe(
      404,
    );
  });
});

describe('revoking a member', () => {
  it('refuses their next request', async () => {
    const { owner, guide, membershipId } = await createTeamFixture(app);

    await owner.api.post(`/members/${membershipId}/revoke`);

    expect((await guide.api.get('/trips')).body.code).toBe('MEMBERSHIP_REQUIRED');
  });

  it('publishes an access event', async () => {
    const { owner, guide, membershipId } = await createTeamFixture(app);
    const userIds = recordAccessEvents(app);

    await owner.api.post(`/members/${membershipId}/revoke`);

    expect(userIds).toEqual([guide.userId]);
  });

  it('keeps their future booking', async () => {
    const { owner, guide, trip, membershipId } = await createTeamFixture(app);
    const booking = await createBookingFixture(guide, trip);

    await owner.api.post(`/members/${membershipId}/revoke`).expect(200);

    expect(await getBooking(owner, booking.id)).toMatchObject({
      status: 'confirmed',
      assignedUserName: 'Alex Moreno',
    });
  });

  it('deletes their blocks', async () => {
    const { owner, guide, membershipId } = await createTeamFixture(app);
    await createBlockFixture(guide);

    await owner.api.post(`/members/${membershipId}/revoke`);

    expect((await getCalendarDay(owner)).blocks).toEqual([]);
  });

  it('returns 409 for the owner', async () => {
    const owner = await createOwnerFixture(app);

    const response = await owner.api.post(`/members/${await getMembershipId(owner)}/revoke`);

    expect(response.body).toMatchObject({ statusCode: 409, code: 'OWNER_REQUIRED' });
  });
});

describe('member conflicts', () => {
  function getConflicts(member: MemberFixture, overrides: object = {}) {
    return member.api.get('/members/conflicts', {
      localStart: '2099-06-10T10:00',
      durationMinutes: 240,
      ...overrides,
    });
  }

  it('lists an overlapping booking for its assignee only', async () => {
    const { owner, guide, trip } = await createTeamFixture(app);
    await createBookingFixture(guide, trip);

    expect((await getConflicts(owner)).body).toMatchObject([
      { userId: owner.userId, conflicts: [] },
      {
        userId: guide.userId,
        conflicts: [{ title: 'Dana Whitfield', localEnd: '2099-06-10T12:00' }],
      },
    ]);
  });

  it('omits a booking that ends at localStart', async () => {
    const { owner, trip } = await createBusinessFixture(app);
    await createBookingFixture(owner, trip);

    const response = await getConflicts(owner, { localStart: '2099-06-10T12:00' });

    expect(response.body).toMatchObject([{ conflicts: [] }]);
  });

  it('omits the booking in bookingId', async () => {
    const { owner, trip } = await createBusinessFixture(app);
    const booking = await createBookingFixture(owner, trip);

    const response = await getConflicts(owner, { bookingId: booking.id });

    expect(response.body).toMatchObject([{ conflicts: [] }]);
  });

  it('reports a booking in another business as an anonymous busy time', async () => {
    const owner = await createOwnerFixture(app);
    const otherBusiness = await createBusinessFixture(app);
    await createMemberFixture(app, owner, 'guide', { user: otherBusiness.owner });
    await createBookingFixture(otherBusiness.owner, otherBusiness.trip);

    const response = await getConflicts(owner);

    expect(response.body[1].conflicts).toMatchObject([{ kind: 'busy', id: null, title: null }]);
  });

  it.each([{ durationMinutes: 0 }, { durationMinutes: 1441 }, { localStart: '2099-06-10' }])(
    'returns 400 for %o',
    async (overrides) => {
      expect((await getConflicts(await createOwnerFixture(app), overrides)).status).toBe(400);
    },
  );
});

describe('assignment emails', () => {
  async function listSubjects({ email }: MemberFixture) {
    await app.waitForJobs();
    return app.mailSink.listEmails(email, /assigned/).map(({ subject }) => subject);
  }

  it('notifies the guide of a booking that the owner creates', async () => {
    const { owner, guide, trip } = await createTeamFixture(app);

    await createBookingFixture(owner, trip, { assignedUserId: guide.userId });

    expect(await listSubjects(guide)).toEqual([
      'You’re assigned: Half-Day Inshore on Wed, Jun 10, 2099',
    ]);
  });

  it('names the role of a member who is added as the mate', async () => {
    const { owner, guide, trip } = await createTeamFixture(app);
    const booking = await createBookingFixture(owner, trip);

    await owner.api.patch(`/bookings/${booking.id}`, { mateUserId: guide.userId });

    expect((await app.mailSink.waitForEmail(guide.email)).text).toContain(
      'You’re the mate on this trip',
    );
  });

  it('notifies a guide who is replaced', async () => {
    const { owner, guide, trip } = await createTeamFixture(app);
    const booking = await createBookingFixture(guide, trip);

    await owner.api.patch(`/bookings/${booking.id}`, { assignedUserId: owner.userId });

    expect(await listSubjects(guide)).toEqual([
      'You’re no longer assigned: Half-Day Inshore on Wed, Jun 10, 2099',
    ]);
  });

  it('sends nothing to a member who assigns themselves', async () => {
    const { guide, trip } = await createTeamFixture(app);

    await createBookingFixture(guide, trip);

    expect(await listSubjects(guide)).toEqual([]);
  });

  it('sends nothing for a trip that has ended', async () => {
    const { owner, guide, trip } = await createTeamFixture(app);

    await createBookingFixture(owner, trip, {
      localStart: '2020-06-10T08:00',
      assignedUserId: guide.userId,
    });

    expect(await listSubjects(guide)).toEqual([]);
  });

  it('sends nothing for an edit that keeps the assignees', async () => {
    const { owner, guide, trip } = await createTeamFixture(app);
    const booking = await createBookingFixture(guide, trip);

    await owner.api.patch(`/bookings/${booking.id}`, { partySize: 3 }).expect(200);

    expect(await listSubjects(guide)).toEqual([]);
  });
});
