import type { ReactElement } from 'react';
import { QueryScreen } from '@/components/query/QueryScreen';
import type { ScreenProps } from '@/navigation/types';
import { usePhoto } from '@/services/photoService';
import { PhotoEditor } from './components/PhotoEditor';

export function PhotoEditorScreen({ route }: ScreenProps<'PhotoEditor'>): ReactElement {
  const photoQuery = usePhoto(route.params.photoId);
  return (
    <QueryScreen kind="editor" title="Edit photo" query={photoQuery} subject="this photo">
      {(photo) => <PhotoEditor photo={photo} />}
    </QueryScreen>
  );
}
