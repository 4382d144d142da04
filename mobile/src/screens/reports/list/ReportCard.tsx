import { Image } from 'expo-image';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Pill, type PillProps } from '@/components/Pill';
import { Text } from '@/components/Text';
import { SCENE_IMAGES } from '@/constants/scenes';
import { useColors } from '@/hooks/useColors';
import type { ReportSummary } from '@/types/reports';

interface ReportCardProps extends PropsWithChildren {
  report: Pick<ReportSummary, 'id' | 'title' | 'photos'>;
  pills?: PillProps[];
  onPress: () => void;
}

/** A cover and a title. `children` follow the title. */
export function ReportCard({
  report,
  pills = [],
  onPress,
  children,
}: ReportCardProps): ReactElement {
  const colors = useColors();
  return (
    <Card className="overflow-hidden" onPress={onPress}>
      <Image
        accessibilityLabel=""
        recyclingKey={report.id}
        source={report.photos[0]?.mediumUrl ?? SCENE_IMAGES.sunrise}
        style={{ height: 168, backgroundColor: colors.neutralTint }}
      />
      <View className="px-4 py-3">
        <Text variant="row" numberOfLines={2}>
          {report.title}
        </Text>
        {children}
      </View>
      <View className="absolute inset-x-2.5 top-2.5 flex-row flex-wrap gap-1.5">
        {pills.map((pill) => (
          <Pill key={pill.label} {...pill} />
        ))}
      </View>
    </Card>
  );
}
