import type { CalendarOptions } from '../../calendar-sources/calendar-options.js';
import type { PaymentProvider } from '../../payments/payment-provider.js';
import type { AppConfig } from './app-config.js';

/** What differs between the production, development and test entry points. */
export abstract class AppOptions {
  config: AppConfig;
  /** Factor applied to every rate limit. */
  rateLimitMultiplier: number;
  /** Whether another origin may show the website in a frame, as the browser preview does. */
  allowsFraming: boolean;
  /** Without one, a payment link shows the owner's own payment instructions. */
  paymentProvider?: PaymentProvider;
  calendars: CalendarOptions;
}
