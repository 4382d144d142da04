import type { AppConfig } from './app-config.js';

/** What differs between the production, development and test entry points. */
export abstract class AppOptions {
  config: AppConfig;
  /** Factor applied to every rate limit. */
  rateLimitMultiplier: number;
}
