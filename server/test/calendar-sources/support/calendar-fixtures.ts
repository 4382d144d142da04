import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import { afterAll } from 'vitest';
import { createDevCalendarOptions } from '../../../dev/calendar-server/dev-calendar-options.js';
import { startCalendarServer } from '../../../dev/calendar-server/start-calendar-server.js';
import type { MemberFixture } from '../../support/account-fixtures.js';
import { getCalendarDay } from '../../support/booking-fixtures.js';
import { getRelativeDate } from '../../support/relative-dates.js';
import { buildEvent } from './feed-builders.js';

/** A date inside the sync window, on which the sample calendars have no event. */
export const EVENT_DATE = getRelativeDate(20);

/** Starts the stand-in for one test file. Call it at the top level. */
export async function createStandIn() {
  const server = await startCalendarServer(0);
  afterAll(server.close);
  const origin = `http://127.0.0.1:${server.port}`;
  return {
    googleAccounts: server.googleAccounts,
    calendarOptions: createDevCalendarOptions(server.port),
    /** Returns the URL that now serves `body`. */
    async publishFeed(body: string, url = `${origin}/feeds/${randomUUID()}.ics`) {
      await fetch(url, { method: 'PUT', body });
      return url;
    },
    /** Returns the URL that `handler` answers. */
    addRoute(handler: RequestHandler) {
      const path = `/${randomUUID()}`;
      server.app.get(path, handler);
      return origin + path;
    },
  };
}

/** An event on EVENT_DATE, between local times such as `1400`. */
export function buildDayEvent(start = '1400', end = '1600') {
  const date = EVENT_DATE.replaceAll('-', '');
  return buildEvent(`UID:${randomUUID()}`, `DTSTART:${date}T${start}00`, `DTEND:${date}T${end}00`);
}

/** Returns the local starts of the busy times on EVENT_DATE, such as `14:00`. */
export async function listBusyStarts(member: MemberFixture) {
  const { busyTimes } = await getCalendarDay(member, EVENT_DATE);
  return busyTimes.map(({ localStart }: { localStart: string }) => localStart.slice(11));
}

export async function listSources(member: MemberFixture) {
  return (await member.api.get('/calendar-sources').expect(200)).body;
}

export async function syncSource(member: MemberFixture, source: { id: string }) {
  return (await member.api.post(`/calendar-sources/${source.id}/sync`).expect(200)).body;
}
