import { type ReactElement, useState } from 'react';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { PhotoOrderMenu } from '@/components/photo/PhotoOrderMenu';
import { PhotoTile } from '@/components/photo/PhotoTile';
import { Text } from '@/components/Text';

interface SortableGalleryProps {
  photoIds: string[];
  maxCount: number;
  onChange: (photoIds: string[]) => void;
}

/** Reorders by dragging, or through the menu that a tap opens. */
export function SortableGallery({
  photoIds,
  maxCount,
  onChange,
}: SortableGalleryProps): ReactElement {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const [menuPhotoId, setMenuPhotoId] = useState<string | null>(null);
  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      contentContainerStyle={{ gap: 12, paddingHorizontal: 16, paddingBottom: 96 }}
    >
      <Text variant="caption" color="textMuted">
        {photoIds.length} of {maxCount} photos. Hold and drag one to reorder, or tap it to move or
        remove it.
      </Text>
      <Sortable.Grid
        columns={3}
        rowGap={12}
        columnGap={12}
        data={photoIds}
        scrollableRef={scrollViewRef}
        onDragEnd={({ data }) => onChange(data)}
        renderItem={({ item: photoId, index }) => (
          <PhotoTile
            photoId={photoId}
            label={`Gallery photo ${index + 1}`}
            onPress={() => setMenuPhotoId(photoId)}
          />
        )}
      />
      {menuPhotoId !== null && (
        <PhotoOrderMenu
          photoId={menuPhotoId}
          photoIds={photoIds}
          moveFirstLabel="Move to the front"
          onChange={onChange}
          onClose={() => setMenuPhotoId(null)}
        />
      )}
    </Animated.ScrollView>
  );
}
