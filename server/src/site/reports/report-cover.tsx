import type { VNode } from 'preact';
import { getPhotoPath } from '../../photos/photo-sizes.js';
import type { PublicReportSummary } from '../../reports/public-reports.repository.js';
import { getScenePath, getScenePreviewPath } from '../assets/static-assets.js';
import { ResponsivePhoto } from '../gallery/responsive-photo.js';

const DEFAULT_SCENE = 'sunrise';

interface ReportCoverProps {
  report: PublicReportSummary;
}

export function getPreviewImagePath({ photos: [cover] }: PublicReportSummary): string {
  return cover ? getPhotoPath(cover.storagePath, 'medium') : getScenePreviewPath(DEFAULT_SCENE);
}

/** The picture of a card: the first photo, else an illustration. */
export function ReportCover({ report }: ReportCoverProps): VNode {
  const [cover] = report.photos;
  return cover ? (
    <ResponsivePhoto
      image={cover}
      alt=""
      class="card-cover"
      sizes="(min-width: 720px) 380px, 100vw"
    />
  ) : (
    <img class="card-cover" src={getScenePath(DEFAULT_SCENE)} alt="" loading="lazy" />
  );
}
