import { describe, expect, it } from 'vitest';
import { createMemberFixture, type MemberFixture } from '../support/account-fixtures.js';
import {
  createBlockFixture,
  createBookingFixture,
  createBusinessFixture,
  postBlock,
  postBooking,
} from '../support/booking-fixtures.js';
import { createTeamFixture } from '../support/team-fixtures.js';
import { createTestApp } from '../support/test-app.js';

const app = await createTestApp();

async function listAlerts(member: MemberFixture) {
  return (await member.api.get('/home').expect(200)).body.conflictAlerts;
}

async function listConflictEmails({ email }: MemberFixture) {
  await app.waitForJobs();
  return app.mailSink.listEmails(email, /conflict/i);
}

describe('a block that lands on a booking', () => {
  it('emails the guide of the booking', async () => {
    const { owner, guide, trip } = await createTeamFixture(app);
    await createBookingFixture(guide, trip);

    await createBlockFixture(owner, { userId: null });

    expect(await listConflictEmails(guide)).toMatchObject([
      { text: expect.stringContaining('Dana Whitfield') },
    ]);
  });

  it('does not email the member who created it', async () => {
    const { owner, trip } = await createBusinessFixture(app);
    await createBookingFixture(owner, trip);

    await createBlockFixture(owner);

    expect(await listConflictEmails(owner)).toEqual([]);
  });

  it('raises an alert when it is moved there', async () => {
    const { owner, trip } = await createBusinessFixture(app);
    const booking = await createBookingFixture(owner, trip, { localStart: '2099-06-10T12:00' });
    const block = await createBlockFixture(owner);

    await owner.api.patch(`/blocks/${block.id}`, { localEnd: '2099-06-10T13:00' });

    expect(await listAlerts(owner)).toMatchObject([{ bookingId: booking.id }]);
  });

  it('either refuses or flags each of 20 simultaneous bookings', async () => {
    const { owner, trip } = await createBusinessFixture(app);
    let refusedCount = 0;
    let alertCount = 0;

    for (let day = 10; day < 30; day += 1) {
      const localStart = `2099-06-${day}T08:00`;
      const [{ status, body }] = await Promise.all([
        postBooking(owner, trip, { localStart }),
        createBlockFixture(owner, { localStart, localEnd: `2099-06-${day}T09:00` }),
      ]);
      if (status === 409) refusedCount += 1;
      else if ((await listAlerts(owner)).at(-1)?.bookingId === body.id) alertCount += 1;
    }

    expect(refusedCount + alertCount).toBe(20);
  });
});

describe('an alert that the mate dismisses', () => {
  async function dismissAlertAsMate() {
    const { owner, trip } = await createBusinessFixture(app);
    const mate = await createMemberFixture(app, owner, 'mate');
    await createBookingFixture(owner, trip, { mateUserId: mate.userId });
    await createBlockFixture(mate);
    const [alert] = await listAlerts(mate);
    await mate.api.post(`/conflict-alerts/${alert.id}/dismiss`).expect(204);
    return { owner, mate };
  }

  it('is no longer listed for the mate', async () => {
    const { mate } = await dismissAlertAsMate();

    expect(await listAlerts(mate)).toEqual([]);
  });

  it('is still listed for the owner', async () => {
    const { owner } = await dismissAlertAsMate();

    expect(await listAlerts(owner)).toHaveLength(1);
  });
});

describe('a person in two businesses', () => {
  async function createTwoBusinesses() {
    const own = await createBusinessFixture(app);
    const { owner: employer } = await createBusinessFixture(app);
    await createMemberFixture(app, employer, 'guide', { user: own.owner });
    return { ...own, employer };
  }

  it('is blocked in both by a block with their userId', async () => {
    const { owner, trip, employer } = await createTwoBusinesses();
    await createBlockFixture(employer, { userId: owner.userId });

    expect((await postBooking(owner, trip)).status).toBe(409);
  });

  it('stays free in one during a whole-business block of the other', async () => {
    const { owner, trip, employer } = await createTwoBusinesses();
    await createBlockFixture(employer, { userId: null });

    expect((await postBooking(owner, trip)).status).toBe(201);
  });
});

it.each(['guide', 'mate'] as const)('lets a %s block their own time', async (role) => {
  const { owner } = await createBusinessFixture(app);

  expect((await postBlock(await createMemberFixture(app, owner, role))).status).toBe(201);
});
