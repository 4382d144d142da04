import {
  type CalendarOptions,
  DEFAULT_CALENDAR_OPTIONS,
} from '../../src/calendar-sources/calendar-options.js';
import { STAND_IN_CLIENT } from './google-oauth-routes.js';

export const DEV_GOOGLE_SETTINGS = {
  GOOGLE_CLIENT_ID: STAND_IN_CLIENT.id,
  GOOGLE_CLIENT_SECRET: STAND_IN_CLIENT.secret,
  TOKEN_ENCRYPTION_KEY: '0'.repeat(64),
};

/** Expo Go and the browser preview. */
const DEV_REDIRECT_PATTERN = /^(exp|http):\/\/[\w.-]+:\d+\/(--\/)?calendar-connections$/;

/** Points Google's client at the stand-in on `port`, and allows the stand-in's feeds. */
export function createDevCalendarOptions(port: number): CalendarOptions {
  const origin = `http://127.0.0.1:${port}`;
  return {
    ...DEFAULT_CALENDAR_OPTIONS,
    googleEndpoints: {
      rootUrl: origin,
      oauth: {
        oauth2AuthBaseUrl: `${origin}/oauth/auth`,
        oauth2TokenUrl: `${origin}/oauth/token`,
        oauth2RevokeUrl: `${origin}/oauth/revoke`,
      },
    },
    redirectUriPatterns: [...DEFAULT_CALENDAR_OPTIONS.redirectUriPatterns, DEV_REDIRECT_PATTERN],
    allowedFeedAddresses: ['127.0.0.1', '::1'],
  };
}
