import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type Express } from 'express';
import { createFeedRoutes } from './feed-routes.js';
import { GoogleAccounts } from './google-accounts.js';
import { createCalendarRoutes } from './google-calendar-routes.js';
import { createOAuthRoutes } from './google-oauth-routes.js';

interface CalendarServer {
  port: number;
  app: Express;
  googleAccounts: GoogleAccounts;
  close: () => void;
}

/** Starts a stand-in for Google Calendar and for other platforms' iCal feeds, on loopback. */
export async function startCalendarServer(port: number): Promise<CalendarServer> {
  const googleAccounts = new GoogleAccounts();
  const app = express();
  app.use('/feeds', createFeedRoutes());
  app.use('/oauth', createOAuthRoutes(googleAccounts));
  app.use('/calendar/v3', createCalendarRoutes(googleAccounts));
  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    app,
    googleAccounts,
    close: () => server.close().closeAllConnections(),
  };
}
