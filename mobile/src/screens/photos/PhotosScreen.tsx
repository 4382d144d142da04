import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { PhotoFilter } from '@/services/photoService';
import { PhotoGridView } from './grid/PhotoGridView';
import { PhotoMapView } from './map/PhotoMapView';

const VIEW_OPTIONS = [
  { value: 'grid', label: 'Grid' },
  { value: 'map', label: 'Map' },
] as const;

export function PhotosScreen(): ReactElement {
  const [view, setView] = useState<'grid' | 'map'>('grid');
  const [filter, setFilter] = useState<PhotoFilter>({});

  return (
    <Screen
      header={
        <ScreenHeader title="Photos">
          <View className="w-36">
            <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
          </View>
        </ScreenHeader>
      }
    >
      {view === 'grid' ? (
        <PhotoGridView filter={filter} onChangeFilter={setFilter} />
      ) : (
        <PhotoMapView filter={filter} onChangeFilter={setFilter} />
      )}
    </Screen>
  );
}
