import { randomUUID } from 'node:crypto';
import { type Account, callApi } from './api';
import { CALENDAR_SERVER_URL } from './environment';

/** Returns a URL of the stand-in that answers 404 until a feed is published at it. */
function generateFeedUrl() {
  return `${CALENDAR_SERVER_URL}/feeds/${randomUUID()}.ics`;
}

/** Publishes a feed with one event, from 14:00 to 16:00 on `date`. */
export async function publishFeed(date: string, url = generateFeedUrl()) {
  const day = date.replaceAll('-', '');
  const event = ['BEGIN:VEVENT', `DTSTART:${day}T140000`, `DTEND:${day}T160000`, 'END:VEVENT'];
  const body = ['BEGIN:VCALENDAR', ...event, 'END:VCALENDAR'].join('\r\n');
  await fetch(url, { method: 'PUT', body });
  return url;
}

/** Adds a feed whose link does not work, and returns that link. */
export async function createFailingFeedFixture(account: Account, name = 'FishingBooker') {
  const request = { kind: 'ical', name, url: generateFeedUrl() };
  const source = await callApi(account, 'POST', '/calendar-sources', request);
  await callApi(account, 'POST', `/calendar-sources/${source.id}/sync`);
  return request.url;
}

/** Connects the sample calendars without a browser, by following the consent flow's redirects. */
export async function createGoogleFixture(account: Account) {
  const { url, state } = await callApi(account, 'POST', '/google-calendar/authorizations', {
    redirectUri: 'skiffbook://calendar-connections',
  });
  const scope = new URL(url).searchParams.get('scope') ?? '';
  const body = new URLSearchParams({ email: account.email, decision: 'allow', scope });
  const consent = await fetch(url, { method: 'POST', body, redirect: 'manual' });
  const code = new URL(consent.headers.get('Location') ?? '').searchParams.get('code');
  await callApi(account, 'PUT', '/google-calendar', { state, code });
  await callApi(account, 'POST', '/calendar-sources/sync');
}

export async function createRevokedGoogleFixture(account: Account) {
  await createGoogleFixture(account);
  await fetch(`${CALENDAR_SERVER_URL}/oauth/grants/${account.email}`, { method: 'DELETE' });
  await callApi(account, 'POST', '/calendar-sources/sync');
}
