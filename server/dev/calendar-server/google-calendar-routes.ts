import { type Request, type Response, Router } from 'express';
import type { GoogleAccounts, StandInAccount } from './google-accounts.js';

type AccountResponse = Response<unknown, { account: StandInAccount }>;

function sendError(response: Response, status: number, reason: string): void {
  response.status(status).json({ error: { code: status, message: reason, errors: [{ reason }] } });
}

/** Every list has three pages: its first item, no item, and the rest. */
function sendPage(request: Request, response: Response, items: object[]): void {
  const pages = [
    { items: items.slice(0, 1), nextPageToken: '1' },
    { items: [], nextPageToken: '2' },
    { items: items.slice(1) },
  ];
  response.json(pages[Number(request.query.pageToken ?? 0)]);
}

export function createCalendarRoutes(accounts: GoogleAccounts): Router {
  const router = Router();

  router.use((request, response: AccountResponse, next) => {
    const claims = accounts.verifyToken(request.headers.authorization?.split(' ')[1], 'access');
    if (!claims) return sendError(response, 401, 'authError');
    response.locals.account = accounts.getAccount(claims.email);
    const failure = response.locals.account.queuedFailures.shift();
    if (failure?.status === 200) return void response.type('html').send(failure.reason);
    if (failure) return sendError(response, failure.status, failure.reason);
    next();
  });

  router.get('/users/me/calendarList', (request, response: AccountResponse) => {
    const entries = response.locals.account.calendars.map(({ events, ...entry }) => entry);
    sendPage(request, response, entries);
  });

  router.get('/calendars/:id/events', (request, response: AccountResponse) => {
    const { singleEvents, timeMin, timeMax } = request.query;
    if (singleEvents !== 'true' || !timeMin || !timeMax) return sendError(response, 400, 'invalid');
    const calendar = response.locals.account.calendars.find(({ id }) => id === request.params.id);
    if (!calendar) return sendError(response, 404, 'notFound');
    sendPage(request, response, calendar.events);
  });

  return router;
}
