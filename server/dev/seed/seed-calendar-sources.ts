import { CalendarSourcesService } from '../../src/calendar-sources/calendar-sources.service.js';
import { CalendarExportService } from '../../src/calendar-sources/export/calendar-export.service.js';
import { GoogleAuthorizationService } from '../../src/calendar-sources/google/google-authorization.service.js';
import { GoogleConnectionService } from '../../src/calendar-sources/google/google-connection.service.js';
import { AppOptions } from '../../src/common/config/app-options.js';
import { SAMPLE_GOOGLE_EMAIL } from '../calendar-server/consent-page.js';
import { encodeToken } from '../calendar-server/google-accounts.js';
import type { SeedContext } from './seed-context.js';

async function connectGoogle({ app, owner }: SeedContext): Promise<void> {
  const { url, state } = await app
    .get(GoogleAuthorizationService)
    .startAuthorization(owner.userId, 'skiffbook://calendar-connections');
  const scope = new URL(url).searchParams.get('scope') ?? '';
  const code = encodeToken({ type: 'code', email: SAMPLE_GOOGLE_EMAIL, scope });
  await app.get(GoogleConnectionService).connectAccount(owner, { state, code });
}

/** Connects the owner to the stand-in's Google account and sample feed. Jobs then sync them. */
export async function seedCalendarSources(context: SeedContext): Promise<void> {
  const { app, owner } = context;
  const standInUrl = app.get(AppOptions).calendars.googleEndpoints?.rootUrl;
  if (!standInUrl) return;

  await connectGoogle(context);
  const sourcesService = app.get(CalendarSourcesService);
  const sources = await sourcesService.listSources(owner.userId);
  const family = sources.find(({ name }) => name === 'Family');
  if (family) await sourcesService.updateSource(owner.userId, family.id, { enabled: true });

  const url = `${standInUrl}/feeds/sample.ics`;
  await sourcesService.createFeed(owner, { kind: 'ical', name: 'FishingBooker', url });
  await app.get(CalendarExportService).createExport(owner);
}
