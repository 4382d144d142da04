import type { Currency } from '../../common/format/format-money.js';

/** Which optional pages of a website have content. */
export interface GuideSections {
  hasReports: boolean;
  hasGallery: boolean;
  hasReviews: boolean;
}

/** What the public may know of a business. */
export interface Guide extends Currency, GuideSections {
  /** The id of the business. */
  id: string;
  name: string;
  slug: string;
  /** `/guides/<slug>` */
  path: string;
  /** The absolute form of `path`. */
  url: string;
  timeZone: string;
  /** The current date in `timeZone`. */
  today: string;
  lastBookableDate: string;
  homeWaters: string;
  instantBook: boolean;
  contactPhone: string | null;
  contactEmail: string | null;
  cancellationPolicy: string | null;
}
