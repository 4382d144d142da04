import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '@/components/Card';
import { IconWell } from '@/components/IconWell';
import { LinkButton } from '@/components/LinkButton';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/query/QueryView';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { usePhotoMap } from '@/services/photoService';
import { formatCount } from '@/utils/formatText';
import { PhotoFilterBar, type PhotoFilterProps } from '../filters/PhotoFilterBar';
import { ClusterMap } from './ClusterMap';

function describePins(pinCount: number, photoCount: number): { title: string; subtitle: string } {
  if (photoCount === 0) {
    return { title: 'No photos here', subtitle: 'Add some, or try another trip or date' };
  }
  if (pinCount === 0) {
    return { title: 'No pins yet', subtitle: 'Open a photo in the grid and tap Edit to pin it' };
  }
  const share = pinCount < photoCount ? `${pinCount} of ` : '';
  return {
    title: `${share}${formatCount(photoCount, 'photo')} on the map`,
    subtitle: 'Guests never see your pins',
  };
}

export function PhotoMapView({ filter, onChangeFilter }: PhotoFilterProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const mapQuery = usePhotoMap(filter);
  const filterBar = <PhotoFilterBar filter={filter} onChangeFilter={onChangeFilter} />;
  if (!mapQuery.data) {
    return (
      <ScrollBody>
        {filterBar}
        <QueryView query={mapQuery} subject="the map" skeletonHeights={[560]}>
          {() => null}
        </QueryView>
      </ScrollBody>
    );
  }

  const { pins, photoCount } = mapQuery.data;
  return (
    // The map extends under the home bar. The card stays above the map's legal notice.
    <View className="flex-1" style={{ marginBottom: -insets.bottom }}>
      {/* A new key fits the map to the pins of a new filter. */}
      <ClusterMap key={JSON.stringify(filter)} pins={pins} />
      <View className="absolute inset-x-3" style={{ bottom: insets.bottom + 32 }}>
        <Card className="px-3 pb-3">
          <ListRow
            {...describePins(pins.length, photoCount)}
            leading={<IconWell icon="location" tone="info" />}
            trailing={
              photoCount === 0 && (
                <LinkButton
                  label="Add"
                  accessibilityLabel="Add photos"
                  onPress={() => navigation.navigate('AddPhotos', { tripId: filter.tripId })}
                />
              )
            }
          />
          {filterBar}
        </Card>
      </View>
    </View>
  );
}
