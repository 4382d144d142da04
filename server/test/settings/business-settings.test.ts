import { readdir } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import {
  createMemberFixture,
  createOwnerFixture,
  type MemberFixture,
  PASSWORD,
} from '../support/account-fixtures.js';
import { countStatuses } from '../support/api-client.js';
import {
  createBookingFixture,
  createBusinessFixture,
  getBooking,
} from '../support/booking-fixtures.js';
import { createPhotoFixture } from '../support/photo-fixtures.js';
import {
  createTeamFixture,
  getMembershipId,
  listMemberships,
  recordAccessEvents,
} from '../support/team-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();

describe('updating the business', () => {
  it('stores the public contact and keeps the other fields', async () => {
    const owner = await createOwnerFixture(app);

    await owner.api.patch('/business', {
      contactPhone: '(239) 555-0117',
      contactEmail: ' Hello@Example.com',
    });

    expect((await listMemberships(owner))[0].business).toMatchObject({
      name: 'Pine Island Charters',
      contactPhone: '(239) 555-0117',
      contactEmail: 'hello@example.com',
    });
  });

  it('clears contactEmail when it is blank', async () => {
    const owner = await createOwnerFixture(app);
    await owner.api.patch('/business', { contactEmail: 'hello@example.com' }).expect(200);

    expect((await owner.api.patch('/business', { contactEmail: '' })).body.contactEmail).toBeNull();
  });

  it('returns 409 for the slug of another business', async () => {
    const owner = await createOwnerFixture(app);
    const { business } = await createOwnerFixture(app);

    const response = await owner.api.patch('/business', { slug: business.slug });

    expect(response.body).toMatchObject({ statusCode: 409, code: 'SLUG_TAKEN' });
  });

  it.each([{ name: null }, { slug: 'a/b' }, { timeZone: 'Mars/Olympus' }, { contactEmail: 'sam' }])(
    'returns 400 for %o',
    async (changes) => {
      const owner = await createOwnerFixture(app);

      expect((await owner.api.patch('/business', changes)).status).toBe(400);
    },
  );

  it('keeps the UTC start of a booking when timeZone changes', async () => {
    const { owner, trip } = await createBusinessFixture(app);
    const booking = await createBookingFixture(owner, trip);

    await owner.api.patch('/business', { timeZone: 'America/Chicago' });

    expect(await getBooking(owner, booking.id)).toMatchObject({
      start: '2099-06-10T12:00:00.000Z',
      localStart: '2099-06-10T07:00',
    });
  });

  it.each([
    ['EUR', 40_000],
    ['JPY', 400],
    ['KWD', 400_000],
  ])('stores a price of 400 in the new currency %s as %i', async (currency, expectedPrice) => {
    const { owner, trip } = await createBusinessFixture(app);

    await owner.api.patch('/business', { currency }).expect(200);

    expect((await owner.api.get(`/trips/${trip.id}`)).body.basePrice).toBe(expectedPrice);
  });

  it.each([
    ['EUR', 409],
    ['usd', 200],
  ])('answers currency %s with %i once a USD booking exists', async (currency, expectedStatus) => {
    const { owner, trip } = await createBusinessFixture(app);
    await createBookingFixture(owner, trip);

    expect((await owner.api.patch('/business', { currency })).status).toBe(expectedStatus);
  });
});

describe('transferring ownership', () => {
  function transferOwnership(owner: MemberFixture, membershipId: string, password = PASSWORD) {
    return owner.api.post('/business/transfer', { membershipId, password });
  }

  it('makes the member the owner, and the owner a guide', async () => {
    const { owner, membershipId } = await createTeamFixture(app);

    await transferOwnership(owner, membershipId);

    expect((await owner.api.get('/members')).body).toMatchObject([
      { displayName: 'Alex Moreno', role: 'owner' },
      { displayName: 'Sam Rivera', role: 'guide' },
    ]);
  });

  it('publishes an access event for both', async () => {
    const { owner, guide, membershipId } = await createTeamFixture(app);
    const userIds = recordAccessEvents(app);

    await transferOwnership(owner, membershipId);

    expect(userIds).toEqual([owner.userId, guide.userId]);
  });

  it('refuses a wrong password', async () => {
    const { owner, membershipId } = await createTeamFixture(app);

    expect((await transferOwnership(owner, membershipId, 'wrong')).body.code).toBe(
      'WRONG_PASSWORD',
    );
  });

  it('keeps the owner when the member has left', async () => {
    const { owner, guide, membershipId } = await createTeamFixture(app);
    await guide.api.post('/business/leave');

    await transferOwnership(owner, membershipId).expect(404);

    expect(await listMemberships(owner)).toMatchObject([{ role: 'owner' }]);
  });

  it('accepts one of two concurrent transfers', async () => {
    const { owner, membershipId } = await createTeamFixture(app);
    const mate = await createMemberFixture(app, owner, 'mate');
    const membershipIds = [membershipId, await getMembershipId(mate)];

    const responses = await Promise.all(membershipIds.map((id) => transferOwnership(owner, id)));

    expect(countStatuses(responses)).toEqual({ 204: 1, 403: 1 });
  });
});

describe('leaving the business', () => {
  it('ends the membership of a guide', async () => {
    const { guide } = await createTeamFixture(app);

    await guide.api.post('/business/leave');

    expect(await listMemberships(guide)).toEqual([]);
  });

  it('returns 409 for the owner', async () => {
    const owner = await createOwnerFixture(app);

    expect((await owner.api.post('/business/leave')).status).toBe(409);
  });
});

describe('deleting the business', () => {
  function deleteBusiness(owner: MemberFixture, password = PASSWORD) {
    return owner.api.delete('/business', { password });
  }

  it('ends every membership of a business with a paid booking', async () => {
    const { owner, guide, trip } = await createTeamFixture(app);
    await createBookingFixture(guide, trip, { paymentChoice: 'cash', cashAmount: 10_000 });

    await deleteBusiness(owner);

    expect(await listMemberships(guide)).toEqual([]);
  });

  it('publishes an access event for every member', async () => {
    const { owner, guide } = await createTeamFixture(app);
    const userIds = recordAccessEvents(app);

    await deleteBusiness(owner);

    expect(userIds).toEqual([owner.userId, guide.userId]);
  });

  it('removes its media and keeps that of another business', async () => {
    const owner = await createOwnerFixture(app);
    const otherOwner = await createOwnerFixture(app);
    await createPhotoFixture(owner);
    await createPhotoFixture(otherOwner);

    await deleteBusiness(owner);
    await app.waitForJobs();

    expect(await readdir(app.config.mediaDirectory)).toEqual([otherOwner.business.id]);
  });

  it('refuses a wrong password', async () => {
    const owner = await createOwnerFixture(app);

    expect((await deleteBusiness(owner, 'wrong')).body.code).toBe('WRONG_PASSWORD');
  });
});
