import type { Page } from '@playwright/test';
import {
  type Account,
  callApi,
  createBookingFixture,
  generateEmail,
  getRelativeDate,
  getSeedAccount,
} from './api';
import { createOpenBusinessFixture } from './availability';
import { SERVER_URL } from './environment';

/** The screenshot options of a web page. */
export const PAGE_OPTIONS = { widths: [1440, 390, 320], fullPage: true };

/** A date that is past the default notice period. */
export const OPEN_DATE = getRelativeDate(10);

export async function getSeedWebsiteUrl(): Promise<string> {
  const { memberships } = await callApi(await getSeedAccount('sam'), 'GET', '/account');
  return memberships[0].business.websiteUrl;
}

/** A business with one four-hour trip, open every day from 06:00 to 12:00. */
export async function createWebsiteFixture({ instantBook = true } = {}) {
  const { owner, trip } = await createOpenBusinessFixture({ instantBook });
  const websiteUrl = `${SERVER_URL}/guides/${owner.slug}`;
  const tripUrl = `${websiteUrl}/trips/${trip.id}`;
  return {
    owner,
    trip,
    websiteUrl,
    calendarUrl: `${tripUrl}?date=${OPEN_DATE}`,
    formUrl: `${tripUrl}/book?localStart=${OPEN_DATE}T08:00`,
  };
}

/** Fills the booking form as Dana Whitfield, and returns the email address that it entered. */
export async function fillGuestDetails(page: Page, email = generateEmail()) {
  await page.getByRole('textbox', { name: 'Name' }).fill('Dana Whitfield');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  return email;
}

/** A completed trip of Dana Whitfield, two days ago. */
export async function createCompletedBookingFixture(owner: Account, trip: { id: string }) {
  const { id } = await createBookingFixture(owner, trip, {
    localStart: `${getRelativeDate(-2)}T08:00`,
  });
  await callApi(owner, 'POST', `/bookings/${id}/complete`);
  return callApi(owner, 'GET', `/bookings/${id}`);
}
