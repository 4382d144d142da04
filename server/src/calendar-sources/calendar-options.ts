interface GoogleEndpoints {
  rootUrl: string;
  oauth: { oauth2AuthBaseUrl: string; oauth2TokenUrl: string; oauth2RevokeUrl: string };
}

export interface CalendarOptions {
  /** Replaces the addresses that are built into Google's client. */
  googleEndpoints?: GoogleEndpoints;
  /** The app addresses to which the OAuth callback may redirect. */
  redirectUriPatterns: RegExp[];
  /** Exceptions to the rule that feeds come from public IP addresses only. */
  allowedFeedAddresses: string[];
  /** The limit for one source's download, with its redirects, pages and retries. */
  downloadTimeoutMs: number;
}

export const DEFAULT_CALENDAR_OPTIONS: CalendarOptions = {
  redirectUriPatterns: [/^skiffbook:\/\/calendar-connections$/],
  allowedFeedAddresses: [],
  downloadTimeoutMs: 20_000,
};
