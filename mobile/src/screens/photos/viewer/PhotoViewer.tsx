import { type ReactElement, useState } from 'react';
import { useAdapters } from '@/adapters/Adapters';
import { ViewerHeader } from '@/components/photo/ViewerHeader';
import type { Photo } from '@/services/photoService';
import { useTrip } from '@/services/tripService';
import { formatDate } from '@/utils/formatTime';
import { ViewerActions } from './ViewerActions';

interface PhotoViewerProps {
  photos: Photo[];
  initialPhoto: Photo;
  onClose: () => void;
}

/** Pages through `photos` as they were when it opened, so that a finished upload cannot shift them. */
export function PhotoViewer({ initialPhoto, onClose, ...props }: PhotoViewerProps): ReactElement {
  const { ImageViewer } = useAdapters();
  const [photos] = useState(props.photos);
  const [urls] = useState(() => photos.map(({ url }) => url));
  const [photo, setPhoto] = useState(initialPhoto);
  const trip = useTrip(photo.tripId);

  return (
    <ImageViewer
      urls={urls}
      initialIndex={urls.indexOf(initialPhoto.url)}
      onIndexChange={(index) => setPhoto(photos[index] ?? photo)}
      onClose={onClose}
      header={
        <ViewerHeader
          title={formatDate(photo.localDate)}
          subtitle={trip?.title}
          onClose={onClose}
        />
      }
      footer={<ViewerActions key={photo.id} photo={photo} onClose={onClose} />}
    />
  );
}
