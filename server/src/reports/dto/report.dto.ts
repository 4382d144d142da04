import { PhotoImageDto } from '../../photos/dto/photo.dto.js';

export const REPORT_STATUSES = ['draft', 'published'] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

export const REPORT_TARGETS = ['feed', 'website', 'social'] as const;
export type ReportTarget = (typeof REPORT_TARGETS)[number];

export class TextSpanDto {
  text: string;
  isBold: boolean;
  isItalic: boolean;
  href: string | null;
}

export class TextBlockDto {
  isHeading: boolean;
  /** The count of enclosing lists. */
  listDepth: number;
  /** `•` or `2.` on the first block of a list item. */
  listMarker: string | null;
  spans: TextSpanDto[];
}

export class ReportSummaryDto {
  id: string;
  businessId: string;
  authorId: string;
  title: string;
  date: string;
  /** The start of the body, as plain text. */
  excerpt: string;
  /** In display order; the first is the cover. It can name photos that are not uploaded yet. */
  photoIds: string[];
  /** The uploaded photos of `photoIds`. A list holds only the cover. */
  photos: PhotoImageDto[];
  status: ReportStatus;
  targets: ReportTarget[];
  views: number;
  shares: number;
  /** The public page. It is null for a draft. */
  url: string | null;
  publishedAt: string | null;
  updatedAt: string;
}

export class ReportDto extends ReportSummaryDto {
  lat: number | null;
  lng: number | null;
  conditions: string | null;
  species: string[];
  bodyHtml: string;
  /** `bodyHtml`, for clients that render native text. */
  bodyBlocks: TextBlockDto[];
}

export class ReportPageDto {
  items: ReportSummaryDto[];
  nextCursor: string | null;
}

export class SpeciesSuggestionsDto {
  /** Most used first. */
  species: string[];
}
