import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useColors } from '@/hooks/useColors';
import type { Insights } from '@/services/insightsService';
import { formatCount } from '@/utils/formatText';
import { calculatePercentages } from '../insightFigures';
import { DonutChart } from './DonutChart';

export function SourcesCard({ counts }: { counts: Insights['sourceCounts'] }): ReactElement {
  const colors = useColors();
  const sources = [
    { label: 'Website', count: counts.publicSite, color: colors.primary },
    { label: 'Quick Book', count: counts.appQuick, color: colors.wave },
    { label: 'Other sites', count: counts.external, color: colors.accentFill },
  ];
  const percentages = calculatePercentages(sources.map((source) => source.count));
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="section">
        Where bookings come from
      </Text>
      <View className="flex-row flex-wrap items-center justify-center gap-x-5 gap-y-3">
        <DonutChart segments={sources} />
        <View className="min-w-40 flex-1 gap-2">
          {sources.map(({ label, count, color }, index) => (
            <View
              key={label}
              accessible
              role="img"
              aria-label={`${label}, ${formatCount(count, 'booking')}, ${percentages[index]}%`}
              className="flex-row items-center gap-2"
            >
              <View className="size-2.5 rounded-[3px]" style={{ backgroundColor: color }} />
              <Text className="flex-1">
                {label}
                <Text color="textMuted"> · {count}</Text>
              </Text>
              <Text variant="action">{percentages[index]}%</Text>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}
