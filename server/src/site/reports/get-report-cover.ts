import type { PublicReportSummary } from '../../reports/public-reports.repository.js';
import type { CoverSource } from '../assets/cover-source.js';

export function getReportCover({ photos }: PublicReportSummary): CoverSource {
  return { image: photos[0], scene: 'sunrise' };
}
