import { randomUUID } from 'node:crypto';
import { SERVER_URL } from './environment';

export const PASSWORD = 'tight-lines';

export interface Account {
  token: string;
  userId: string;
  email: string;
  businessId: string | null;
}

export async function callApi(
  account: Partial<Account>,
  method: string,
  path: string,
  body?: object,
) {
  const response = await fetch(`${SERVER_URL}/api/v1${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      Authorization: `Bearer ${account.token}`,
      'X-Business-Id': account.businessId ?? '',
    },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${path} failed: ${await response.text()}`);
  return response.status === 204 ? undefined : response.json();
}

export function generateEmail() {
  return `guide-${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns the date `dayOffset` days from today in the time zone of every test business. */
export function getRelativeDate(dayOffset: number) {
  const today = new Date().toLocaleDateString('sv-SE', { timeZone: 'America/New_York' });
  return new Date(Date.parse(today) + dayOffset * 86_400_000).toISOString().slice(0, 10);
}

/** A user of the seed data, such as `sam`. Tests share these accounts, so they only read. */
export async function getSeedAccount(name: string): Promise<Account> {
  const email = `${name}@skiffbook.test`;
  const { token, user } = await callApi({}, 'POST', '/auth/login', { email, password: PASSWORD });
  const { memberships } = await callApi({ token }, 'GET', '/account');
  return { token, userId: user.id, email, businessId: memberships[0]?.businessId ?? null };
}

export async function createAccountFixture(displayName = 'Sam Rivera'): Promise<Account> {
  const email = generateEmail();
  const { token, user } = await callApi({}, 'POST', '/auth/signup', {
    email,
    password: PASSWORD,
    displayName,
  });
  return { token, userId: user.id, email, businessId: null };
}

export async function createOwnerFixture(businessOverrides: object = {}) {
  const account = await createAccountFixture();
  const business = await callApi(account, 'POST', '/businesses', {
    name: 'Matlacha Flats',
    slug: `matlacha-${randomUUID().slice(0, 8)}`,
    timeZone: 'America/New_York',
    currency: 'USD',
    homeWaters: 'Matlacha Pass, Florida',
    ...businessOverrides,
  });
  return { ...account, businessId: business.id, slug: business.slug };
}

/** Four hours, up to four guests, $400 plus $50 per extra guest, 25% deposit. */
export function createTripFixture(owner: Account, overrides: object = {}) {
  return callApi(owner, 'POST', '/trips', {
    title: 'Half-Day Inshore',
    species: ['Redfish'],
    durationHours: 4,
    capacity: 4,
    basePrice: 40_000,
    extraGuestPrice: 5000,
    depositPct: 25,
    description: '',
    active: true,
    ...overrides,
  });
}

export async function createBusinessFixture() {
  const owner = await createOwnerFixture();
  return { owner, trip: await createTripFixture(owner) };
}

/** A confirmed party of two, tomorrow at 08:00. */
export function createBookingFixture(
  account: Account,
  trip: { id: string },
  overrides: object = {},
) {
  return callApi(account, 'POST', '/bookings', {
    id: randomUUID(),
    tripId: trip.id,
    localStart: `${getRelativeDate(1)}T08:00`,
    partySize: 2,
    guest: { name: 'Dana Whitfield', phone: '(239) 555-0142' },
    paymentChoice: 'none',
    ...overrides,
  });
}

export async function listBookings(account: Account, search = '') {
  return (await callApi(account, 'GET', `/bookings?search=${encodeURIComponent(search)}`)).items;
}

/** Books a party of two as a guest does on the website. */
export function createPublicBookingFixture(trip: { id: string }, localStart: string) {
  return callApi({}, 'POST', '/public/bookings', {
    idempotencyKey: randomUUID(),
    tripId: trip.id,
    localStart,
    partySize: 2,
    guest: { name: 'Priya Nair', email: generateEmail() },
  });
}
