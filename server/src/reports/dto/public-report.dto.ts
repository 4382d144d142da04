import { PhotoImageDto } from '../../photos/dto/photo.dto.js';
import { TextBlockDto } from './report.dto.js';

export class PublicReportSummaryDto {
  id: string;
  businessId: string;
  businessName: string;
  homeWaters: string;
  websiteUrl: string;
  title: string;
  date: string;
  species: string[];
  excerpt: string;
  /** The first is the cover. A list holds only that one. */
  photos: PhotoImageDto[];
  url: string;
  publishedAt: string;
}

export class PublicReportDto extends PublicReportSummaryDto {
  conditions: string | null;
  bodyBlocks: TextBlockDto[];
}

export class PublicReportPageDto {
  items: PublicReportSummaryDto[];
  nextCursor: string | null;
}
