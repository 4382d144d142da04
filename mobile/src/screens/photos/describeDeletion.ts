import type { PhotoUsage } from '@/services/photoService';
import { formatCount } from '@/utils/formatText';

const MAX_NAMED_REPORT_COUNT = 3;

/** Says where a photo is used, before it is deleted. */
export function describeDeletion(usage: PhotoUsage): string {
  const unnamedReportCount = usage.reportTitles.length - MAX_NAMED_REPORT_COUNT;
  const uses = [
    usage.isHero && 'Your website’s home page',
    usage.inGallery && 'Your website’s gallery',
    ...usage.tripTitles.map((title) => `The trip “${title}”`),
    ...usage.reportTitles.slice(0, MAX_NAMED_REPORT_COUNT).map((title) => `The report “${title}”`),
    unnamedReportCount > 0 && formatCount(unnamedReportCount, 'more report'),
    usage.draftCount > 0 && formatCount(usage.draftCount, 'draft report'),
  ].filter((use) => use !== false);

  if (uses.length === 0) return 'It isn’t on your website or in any report. This can’t be undone.';
  const lines = uses.map((use) => `• ${use}`);
  return ['This can’t be undone. It also comes off:', ...lines].join('\n');
}
