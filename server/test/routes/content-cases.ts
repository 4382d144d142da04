import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { createBookingFixture, createBusyTimeFixture } from '../support/booking-fixtures.js';
import { createPhotoFixture } from '../support/photo-fixtures.js';
import { buildReportRequest, createPublishedReportFixture } from '../support/report-fixtures.js';
import {
  defineMemberCase,
  definePublicCase,
  defineSessionCase,
  type RouteContext,
  type RouteRequest,
} from './route-case.js';

type Values = RouteRequest['values'];

function referToPhoto(values?: Values) {
  return async ({ owner }: RouteContext) => ({
    ids: [(await createPhotoFixture(owner)).id],
    values,
  });
}

function referToReport(values?: Values) {
  return async ({ owner }: RouteContext) => ({
    ids: [(await createPublishedReportFixture(owner)).id],
    values,
  });
}

function referToReview(values?: Values) {
  return async ({ app, owner }: RouteContext) => {
    const { id } = await app.database.queryRow(sql`
      INSERT INTO reviews (business_id, rating, text, author_name)
      VALUES (${owner.business.id}, 5, 'A great day.', 'Dana') RETURNING id`);
    return { ids: [id], values };
  };
}

function referToSource(values?: Values) {
  return async ({ app, owner }: RouteContext) => {
    await createBusyTimeFixture(app, owner, { enabled: false });
    const { id } = await app.database.queryRow(sql`
      SELECT id FROM calendar_sources WHERE user_id = ${owner.userId}`);
    return { ids: [id], values };
  };
}

async function buildMessage({ owner, trip }: RouteContext) {
  const { guestId } = await createBookingFixture(owner, trip, {
    guest: { name: 'Dana', email: 'dana@example.com' },
  });
  return { id: randomUUID(), guestId, body: 'See you at seven.' };
}

async function createMessage(context: RouteContext) {
  return (await context.owner.api.post('/messages', await buildMessage(context))).body;
}

export const CONTENT_CASES = [
  defineMemberCase('GET /photos', [200, 200, 200]),
  defineMemberCase('GET /photos/map', [200, 200, 200]),
  defineMemberCase('GET /photos/months', [200, 200, 200]),
  defineMemberCase('POST /photos', [400, 400, 400]),
  defineMemberCase('GET /photos/{id}', [404, 404, 200], referToPhoto()),
  defineMemberCase('GET /photos/{id}/image', [200, 200, 200], referToPhoto()),
  defineMemberCase('GET /photos/{id}/usage', [404, 404, 200], referToPhoto()),
  defineMemberCase('PATCH /photos/{id}', [404, 404, 200], referToPhoto({ lat: 26, lng: -82 })),
  defineMemberCase('DELETE /photos/{id}', [404, 404, 204], referToPhoto()),

  defineMemberCase('GET /reports', [200, 200, 200]),
  defineMemberCase('GET /reports/species', [200, 200, 200]),
  defineMemberCase('GET /reports/{id}', [404, 404, 200], referToReport()),
  defineMemberCase('PUT /reports/{id}', [404, 404, 200], referToReport(buildReportRequest())),
  defineMemberCase('DELETE /reports/{id}', [404, 404, 204], referToReport()),
  defineMemberCase(
    'POST /reports/{id}/publish',
    [404, 404, 200],
    referToReport({ targets: ['feed'] }),
  ),
  defineMemberCase('POST /reports/{id}/unpublish', [404, 404, 200], referToReport()),
  defineMemberCase('POST /reports/{id}/shares', [204, 204, 204], referToReport()),
  defineSessionCase('GET /feed', [200, 200, 200]),
  defineSessionCase('GET /feed/{id}', [200, 200, 200], referToReport()),

  defineMemberCase('GET /site-page', [403, 403, 200]),
  defineMemberCase('PATCH /site-page', [403, 403, 200], () => ({ values: { headline: 'Flats' } })),

  defineMemberCase('GET /insights', [403, 403, 200], () => ({ values: { periodDays: 30 } })),
  defineMemberCase('GET /insights/export', [403, 403, 200], () => ({
    values: { kind: 'payments', year: 2027 },
  })),

  defineMemberCase('GET /reviews', [200, 200, 200]),
  defineMemberCase('GET /reviews/summary', [200, 200, 200]),
  defineMemberCase('GET /reviews/{id}', [200, 200, 200], referToReview()),
  defineMemberCase('PUT /reviews/{id}/reply', [403, 403, 200], referToReview({ reply: 'Thanks!' })),
  defineMemberCase('DELETE /reviews/{id}/reply', [403, 403, 200], referToReview()),

  defineMemberCase('GET /conversations', [200, 200, 200]),
  defineMemberCase('GET /conversations/unread-count', [200, 200, 200]),
  defineMemberCase('GET /conversations/{guestId}/messages', [404, 200, 200], async (context) => ({
    ids: [(await createMessage(context)).guestId],
  })),
  defineMemberCase('POST /conversations/{guestId}/read', [404, 204, 204], async (context) => {
    const { id, guestId } = await createMessage(context);
    return { ids: [guestId], values: { lastMessageId: id } };
  }),
  defineMemberCase('POST /messages', [404, 201, 201], async (context) => ({
    values: await buildMessage(context),
  })),
  defineMemberCase('POST /messages/{id}/retry', [404, 200, 200], async (context) => ({
    ids: [(await createMessage(context)).id],
  })),

  defineMemberCase('GET /calendar-sources', [200, 200, 200]),
  defineMemberCase('POST /calendar-sources', [201, 201, 201], ({ app }) => ({
    values: { kind: 'ical', name: 'Other site', url: `${app.url}/feed.ics` },
  })),
  defineMemberCase('POST /calendar-sources/sync', [200, 200, 200]),
  defineMemberCase('POST /calendar-sources/{id}/sync', [404, 404, 200], referToSource()),
  defineMemberCase(
    'PATCH /calendar-sources/{id}',
    [404, 404, 200],
    referToSource({ name: 'Home' }),
  ),
  defineMemberCase('DELETE /calendar-sources/{id}', [404, 404, 204], referToSource()),
  defineMemberCase('GET /calendar-export', [200, 200, 200]),
  defineMemberCase('POST /calendar-export', [201, 201, 201]),
  defineMemberCase('DELETE /calendar-export', [204, 204, 204]),
  definePublicCase('GET /calendar-export/{token}/skiffbook.ics', [404, 404, 404], () => ({
    ids: ['unknown'],
  })),
  defineMemberCase('GET /google-calendar', [200, 200, 200]),
  defineMemberCase('PUT /google-calendar', [400, 400, 400], () => ({
    values: { state: 'unknown', code: 'unknown' },
  })),
  defineMemberCase('DELETE /google-calendar', [204, 204, 204]),
  defineMemberCase('POST /google-calendar/authorizations', [201, 201, 201], () => ({
    values: { redirectUri: 'skiffbook://calendar-connections' },
  })),
  definePublicCase('GET /google-calendar/callback', [400, 400, 400], () => ({
    values: { state: 'unknown', code: 'unknown' },
  })),
];
