import type { ReportTarget } from '@/types/reports';
import { formatShortDate } from '@/utils/formatTime';
import { shiftDate } from '@/utils/localTime';

/** The only entities that the editor and the server write in text. */
const CHARACTERS_BY_ENTITY: Record<string, string> = {
  '&nbsp;': ' ',
  '&lt;': '<',
  '&gt;': '>',
  '&amp;': '&',
};

/** Returns the text of a body as one line. Markup without text gives an empty string. */
export function extractBodyText(bodyHtml: string): string {
  return bodyHtml
    .replace(/<(br|\/p|\/h2|\/li)>/g, ' ')
    .replace(/<[^>]*>/g, '')
    .replace(/&\w+;/g, (entity) => CHARACTERS_BY_ENTITY[entity] ?? entity)
    .replace(/[\s\u200b]+/g, ' ')
    .trim();
}

/** `Today`, `Yesterday` or `Mar 5` */
export function formatReportDate(date: string, today: string): string {
  if (date === today) return 'Today';
  return date === shiftDate(today, -1) ? 'Yesterday' : formatShortDate(date);
}

export function describeTargets(targets: ReportTarget[]): string {
  const listings = [
    targets.includes('feed') && 'the feed',
    targets.includes('website') && 'your website',
  ].filter(Boolean);
  return listings.length > 0 ? `On ${listings.join(' and ')}` : 'For anyone with the link';
}
