import {
  type Account,
  callApi,
  createBookingFixture,
  createBusinessFixture,
  getRelativeDate,
} from '../support/api';
import { createOpenBusinessFixture } from '../support/availability';
import { expect, test } from '../support/fixtures';
import { createMemberFixture } from '../support/team';

function getAvailability(account: Account) {
  return callApi(account, 'GET', '/availability');
}

test('a typical week gives guests open times in one tap', async ({ app }) => {
  const { owner } = await createBusinessFixture();
  await app.openAs(owner, '/calendar');
  await app.pressButton('Calendar options');
  await app.pressButton(/Availability/);

  await app.pressButton('Use a typical week');

  await expect(app.findText(/^Guests see \d+ open times$/)).toBeVisible();
});

test('a second window, copied to every day, shows in the preview', async ({ app }) => {
  const { owner } = await createOpenBusinessFixture();
  await callApi(owner, 'POST', '/availability/close-date', { date: getRelativeDate(0) });
  await callApi(owner, 'POST', '/availability/close-date', { date: getRelativeDate(1) });
  await app.openAs(owner, '/availability');

  await app.pressButton(/^Monday hours/);
  await app.pressButton('Add hours');
  await app.pressButton('Until, 5:00 PM');
  await app.pickDateTime('18:00');
  await app.pressButton('Copy to other days');
  await app.pressButton('Copy to 6 days');
  await app.pressButton('Preview');

  const expectedTimes = ['6:00 AM', '7:00 AM', '8:00 AM', '1:00 PM', '2:00 PM'];
  await expect(app.page.getByRole('listitem')).toHaveText(expectedTimes);
});

test('each booking setting saves at once', async ({ app }) => {
  const { owner } = await createOpenBusinessFixture();
  await app.openAs(owner, '/availability');

  await app.toggleSwitch('Instant Book');
  await app.pressButton(/Notice you need/);
  await app.selectOption('2 days');

  await expect
    .poll(() => getAvailability(owner))
    .toMatchObject({ instantBook: true, minNoticeHours: 48 });
});

test.describe('a failed save', () => {
  test.beforeEach(async ({ app }) => {
    const { owner } = await createOpenBusinessFixture();
    await app.openAs(owner, '/availability');
    await app.failRequests('availability');
    await app.toggleSwitch('Open on Mondays');
  });

  test('shows an error', async ({ app }) => {
    await expect(app.findText(/^Your last change wasn’t saved/)).toBeVisible();
  });

  test('rolls the change back', async ({ app }) => {
    await app.findText('Not saved').waitFor();

    await expect(app.findControl('switch', 'Open on Mondays')).toBeChecked();
  });
});

test('inverted hours show an error and are not saved', async ({ app }) => {
  const { owner } = await createOpenBusinessFixture();
  await app.openAs(owner, '/availability');
  await app.pressButton(/^Sunday hours/);

  await app.pressButton('From, 6:00 AM');
  await app.pickDateTime('13:00');

  await expect(app.findText('The end must be after the start.')).toBeVisible();
  expect((await getAvailability(owner)).rules[0].start).toBe('06:00');
});

test('closing a season says that its booking stays', async ({ app }) => {
  const { owner, trip } = await createOpenBusinessFixture();
  await createBookingFixture(owner, trip, { localStart: `${getRelativeDate(120)}T08:00` });
  await app.openAs(owner, '/availability');

  await app.pressButton('Add special dates');
  await app.pressButton(/^Last day/);
  await app.pickDateTime(getRelativeDate(150));
  await app.pressButton('Save dates');

  await expect(app.findText('Closed · 1 booking stays')).toBeVisible();
});

test('special dates are removed from their editor', async ({ app }) => {
  const { owner } = await createOpenBusinessFixture();
  await callApi(owner, 'POST', '/availability/close-date', { date: getRelativeDate(3) });
  await app.openAs(owner, '/availability');
  await app.pressButton(/Closed/);

  await app.pressButton('Remove special dates');
  await app.answerDialog('Remove dates');

  await expect(app.findText('None coming up')).toBeVisible();
});

test('the owner gives a guide hours of their own', async ({ app }) => {
  const { owner } = await createOpenBusinessFixture();
  const guide = await createMemberFixture(owner, 'guide');
  await app.openAs(owner, '/availability');

  await app.selectOption('Alex Moreno');
  await app.toggleSwitch('Open on Saturdays');

  await expect
    .poll(() => getAvailability(guide))
    .toMatchObject({ rules: [{ weekday: 6, start: '06:00', end: '18:00' }] });
});
