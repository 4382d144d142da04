import type { Schemas } from './models';

export type Report = Schemas['ReportDto'];
export type ReportSummary = Schemas['ReportSummaryDto'];
export type ReportTarget = Report['targets'][number];
export type FeedReport = Schemas['PublicReportDto'];
export type FeedReportSummary = Schemas['PublicReportSummaryDto'];

/** What the Report Editor edits. */
export interface ReportValues {
  title: string;
  date: string;
  pin: { lat: number; lng: number } | null;
  conditions: string;
  species: string[];
  bodyHtml: string;
  photoIds: string[];
  targets: ReportTarget[];
}
