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

/** The same business with names of 40 characters, high prices and a large boat. */
export async function createLongNamesWebsiteFixture() {
  const fixture = await createWebsiteFixture();
  await callApi(fixture.owner, 'PATCH', '/business', {
    name: 'Chokoloskee Backcountry Fishing Charters',
    homeWaters: 'Ten Thousand Islands and Everglades National Park, Florida',
    contactPhone: '+1 (239) 555-0117 ext. 204',
    contactEmail: 'reservations@chokoloskeebackcountry.example.com',
  });
  await callApi(fixture.owner, 'PATCH', `/trips/${fixture.trip.id}`, {
    title: 'Everglades Grand Slam Fly-Fishing Charter',
    species: ['Spotted Seatrout', 'Goliath Grouper', 'Tarpon', 'Permit', 'Tripletail'],
    capacity: 14,
    basePrice: 1_249_950,
  });
  return fixture;
}

export function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name }).click();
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
