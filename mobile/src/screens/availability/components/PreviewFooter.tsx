import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconWell } from '@/components/IconWell';
import { LinkButton } from '@/components/LinkButton';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { type AvailabilityPreview, useAvailabilityPreview } from '@/services/availabilityService';
import { formatCount } from '@/utils/formatText';

function describePreview(
  preview: AvailabilityPreview | undefined,
): Pick<ListRowProps, 'title' | 'subtitle'> {
  if (!preview) return { title: 'What guests see', subtitle: 'Open times for each trip' };
  const { openTimeCount, dayCount, trips } = preview;
  const countText = openTimeCount > 0 ? formatCount(openTimeCount, 'open time') : 'no open times';
  return {
    title: `Guests see ${countText}`,
    subtitle: trips.length > 0 ? `In the next ${dayCount} days` : 'No trip is on your website yet',
  };
}

export function PreviewFooter(): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const { data: preview } = useAvailabilityPreview();
  return (
    <View className="-my-2.5">
      <ListRow
        {...describePreview(preview)}
        leading={!isNarrow && <IconWell icon="eye-outline" tone="info" />}
        trailing={
          <LinkButton label="Preview" onPress={() => navigation.navigate('AvailabilityPreview')} />
        }
      />
    </View>
  );
}
