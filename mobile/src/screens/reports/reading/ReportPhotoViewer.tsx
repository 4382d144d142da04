import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '@/adapters/Adapters';
import { IconButton } from '@/components/IconButton';
import { Pill } from '@/components/Pill';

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
  const insets = useSafeAreaInsets();
  const [urls] = useState(() => photos.map(({ url }) => url));
  const [index, setIndex] = useState(initialIndex);
  return (
    <ImageViewer
      urls={urls}
      initialIndex={initialIndex}
      onIndexChange={setIndex}
      onClose={onClose}
      header={
        <View className="px-4" style={{ paddingTop: insets.top + 10 }}>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
      }
      footer={
        <View className="items-center" style={{ paddingBottom: insets.bottom + 16 }}>
          <Pill tone="neutral" label={`${index + 1} of ${urls.length}`} />
        </View>
      }
    />
  );
}
