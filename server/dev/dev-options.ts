import { loadConfig } from '../src/common/config/app-config.js';
import type { AppOptions } from '../src/common/config/app-options.js';
import { resolvePackagePath } from '../src/common/config/resolve-package-path.js';
import {
  createDevCalendarOptions,
  DEV_GOOGLE_SETTINGS,
} from './calendar-server/dev-calendar-options.js';
import { DEFAULT_DATABASE_URL } from './databases.js';
import { getDevPorts } from './dev-ports.js';

/** Options for development and tests. A variable in `environment` overrides its default. */
export function createDevOptions(environment: NodeJS.ProcessEnv): AppOptions {
  const ports = getDevPorts(environment);
  return {
    config: loadConfig({
      DATABASE_URL: DEFAULT_DATABASE_URL,
      SMTP_URL: `smtp://127.0.0.1:${ports.mailSink}`,
      MAIL_FROM: 'bookings@skiffbook.test',
      PUBLIC_URL: `http://localhost:${ports.api}`,
      MEDIA_DIRECTORY: resolvePackagePath('.media/dev'),
      INBOUND_MAIL_DOMAIN: 'reply.skiffbook.test',
      INBOUND_SMTP_PORT: String(ports.inboundMail),
      ...DEV_GOOGLE_SETTINGS,
      ...environment,
    }),
    rateLimitMultiplier: 1000,
    allowsFraming: true,
    calendars: createDevCalendarOptions(ports.calendarServer),
  };
}
