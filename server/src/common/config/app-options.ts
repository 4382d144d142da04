import type { CalendarOptions } from '../../calendar-sources/calendar-options.js';
import type { AppConfig } from './app-config.js';

/** What differs between the production, development and test entry points. */
export abstract class AppOptions {
  config: AppConfig;
  /** Factor applied to every rate limit. */
  rateLimitMultiplier: number;
  /** Whether another origin may show the website in a frame, as the browser preview does. */
  allowsFraming: boolean;
  calendars: CalendarOptions;
}
