import { type ReactElement, useState } from 'react';
import { useAdapters } from '@/adapters/Adapters';
import { ViewerHeader } from '@/components/photo/ViewerHeader';

interface ReportPhotoViewerProps {
  photos: { url: string }[];
  initialIndex: number;
  onClose: () => void;
}

export function ReportPhotoViewer({
  photos,
  initialIndex,
  onClose,
}: ReportPhotoViewerProps): ReactElement {
  const { ImageViewer } = useAdapters();
  const [urls] = useState(() => photos.map(({ url }) => url));
  const [index, setIndex] = useState(initialIndex);
  return (
    <ImageViewer
      urls={urls}
      initialIndex={initialIndex}
      onIndexChange={setIndex}
      onClose={onClose}
      header={<ViewerHeader title={`Photo ${index + 1} of ${urls.length}`} onClose={onClose} />}
    />
  );
}
