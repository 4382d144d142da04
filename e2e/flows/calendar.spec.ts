import {
  callApi,
  createBookingFixture,
  createBusinessFixture,
  getRelativeDate,
  listBookings,
} from '../support/api';
import type { AppDriver } from '../support/AppDriver';
import { saveHours } from '../support/availability';
import { expect, test } from '../support/fixtures';
import { createTeamFixture } from '../support/largeTeam';
import { createMemberFixture } from '../support/team';

const LONG_PRESS = { delay: 800 };
const WEDNESDAYS = { rules: [{ weekday: 3, start: '06:00', end: '18:00' }] };

/** Opens Wednesday, 10 June 2099, which has a booking from 08:00 to 12:00. */
async function openCalendar(app: AppDriver, view: string, hours?: object) {
  const { owner, trip } = await createBusinessFixture();
  await createBookingFixture(owner, trip, { localStart: '2099-06-10T08:00' });
  if (hours) await saveHours(owner, hours);
  await app.openAs(owner, `/calendar?view=${view}&date=2099-06-10`);
}

test('a long press on a day blocks several days', async ({ app }) => {
  await openCalendar(app, 'month');

  await app.findControl('radio', /^Monday, June 15/).click(LONG_PRESS);
  await app.pressButton(/^Last day/);
  await app.pickDateTime('2099-06-17');
  await app.pressButton('Save block');

  await expect(app.page.getByRole('radio', { name: /blocked/ })).toHaveCount(3);
});

test('a block over a booking shows the conflict badge', async ({ app }) => {
  await openCalendar(app, 'month');

  await app.pressButton('Block time');
  await app.pressButton('Save block');

  await expect(app.findControl('radio', /^Wednesday, June 10.*conflict/)).toBeVisible();
});

test('a block is removed from its editor', async ({ app }) => {
  const { owner } = await createBusinessFixture();
  await callApi(owner, 'POST', '/blocks', {
    localStart: '2099-06-10T09:00',
    localEnd: '2099-06-10T10:00',
    reason: 'Dentist',
  });
  await app.openAs(owner, '/calendar?date=2099-06-10');
  await app.pressButton(/Dentist/);

  await app.pressButton('Remove block');
  await app.answerDialog('Remove block');

  await expect(app.findText('Nothing booked')).toBeVisible();
});

test('a tap on a free hour opens Quick Book at that time', async ({ app }) => {
  await openCalendar(app, 'week');

  await app.pressButton('Book Thursday, June 11 at 2:00 PM');

  await expect(app.findControl('radio', '2:00 PM')).toBeChecked();
});

test('the list finds a booking by phone number', async ({ app }) => {
  const { owner, trip } = await createBusinessFixture();
  await createBookingFixture(owner, trip);
  await createBookingFixture(owner, trip, {
    localStart: '2099-06-10T08:00',
    guest: { name: 'Lee Park' },
  });
  await app.openAs(owner, '/calendar?view=list');

  await app.findField(/^Search/).fill('555-0142');

  await expect(app.page.getByRole('button', { name: /Half-Day Inshore/ })).toHaveText([
    /Dana Whitfield/,
  ]);
});

test('closing a day says that its booking stays', async ({ app }) => {
  await openCalendar(app, 'month', WEDNESDAYS);

  await app.toggleSwitch('Open on your website');

  await expect(app.findText('Wed, Jun 10, 2099 closed. 1 booking stays.')).toBeVisible();
});

test('one tap closes the selected day', async ({ app }) => {
  await openCalendar(app, 'month', WEDNESDAYS);

  await app.toggleSwitch('Open on your website');

  await expect(app.findControl('radio', 'Wednesday, June 10, 1 booking, closed')).toBeVisible();
});

test('one tap reopens a closed day', async ({ app }) => {
  await openCalendar(app, 'week', WEDNESDAYS);
  await app.selectOption('Thursday, June 11, closed');

  await app.toggleSwitch('Open on your website');

  await expect(app.findText('6 AM – 6 PM')).toBeVisible();
});

test('Quick Book hints that a time is outside the hours', async ({ app }) => {
  await openCalendar(app, 'week', WEDNESDAYS);

  await app.pressButton('Book Wednesday, June 10 at 3:00 PM');

  await expect(
    app.findText('This runs outside your hours (6 AM – 6 PM), but you can still book it.'),
  ).toBeVisible();
});

test('the member filter shows only that person’s bookings', async ({ app }) => {
  const { owner, trip } = await createBusinessFixture();
  const { userId: assignedUserId } = await createMemberFixture(owner, 'guide');
  await createBookingFixture(owner, trip);
  await createBookingFixture(owner, trip, { assignedUserId, guest: { name: 'Lee Park' } });
  await app.openAs(owner, `/calendar?date=${getRelativeDate(1)}`);

  await app.pressButton('Calendar options');
  await app.pressButton(/Filter by team member/);
  await app.selectOption('Alex Moreno');

  await expect(app.page.getByRole('button', { name: /Half-Day Inshore/ })).toHaveText([/Lee Park/]);
});

test('offline, the list shows the bookings of the cached calendar', async ({ app, context }) => {
  await openCalendar(app, 'month');
  await app.findText('Dana Whitfield').waitFor();
  await context.setOffline(true);

  await app.selectOption('List');

  await expect(app.findButton(/Jun 10.*Dana Whitfield/)).toBeVisible();
});

test('a block keeps its length when its start moves past its end', async ({ app }) => {
  await openCalendar(app, 'week');
  await app.findButton('Book Thursday, June 11 at 8:00 AM').click(LONG_PRESS);

  await app.pressButton('From, 8:00 AM');
  await app.pickDateTime('15:00');

  await expect(app.findButton('Until, 5:00 PM')).toBeVisible();
});

test.describe('in the week of a guide, opened from the rows of a team of three', () => {
  let team: Awaited<ReturnType<typeof createTeamFixture>>;

  test.beforeEach(async ({ app }) => {
    team = await createTeamFixture(2);
    await app.openAs(team.owner, '/calendar?view=week&date=2099-06-10');
    await app.pressButton('Alex Moreno, 0 bookings');
  });

  test('a tap on an hour books that guide', async ({ app }) => {
    await app.pressButton('Book Wednesday, June 10 at 8:00 AM');
    await app.fillFields({ Guest: 'Lee Park' });
    await app.pressButton('Book trip');

    await expect
      .poll(() => listBookings(team.owner))
      .toMatchObject([{ assignedUserId: team.guides[0].userId }]);
  });

  test('a long press on an hour blocks that guide', async ({ app }) => {
    await app.findButton('Book Wednesday, June 10 at 8:00 AM').click(LONG_PRESS);
    await app.pressButton('Save block');

    await expect(app.findButton(/Blocked time Alex Moreno$/)).toBeVisible();
  });
});
