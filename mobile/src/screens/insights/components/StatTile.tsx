import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconWell } from '@/components/IconWell';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import type { Tone } from '@/constants/tokens';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { describeChange } from '../insightFigures';

interface StatTileProps {
  label: string;
  icon: IconName;
  tone: Tone;
  value: number;
  previousValue: number;
  formatValue: (value: number) => string;
}

export function StatTile({
  label,
  icon,
  tone,
  value,
  previousValue,
  formatValue,
}: StatTileProps): ReactElement {
  const isNarrow = useIsNarrow();
  const change = describeChange(value, previousValue);
  const previousText = change && `vs. ${formatValue(previousValue)}`;
  const labelParts = [label, formatValue(value), change?.description, previousText];
  return (
    <Card className="flex-1 p-3.5">
      <View accessible role="group" aria-label={labelParts.filter(Boolean).join(', ')}>
        <View className="mb-2 flex-row flex-wrap items-center justify-between gap-y-1">
          <IconWell icon={icon} tone={tone} />
          {change && <Pill {...change.pill} />}
        </View>
        <Text variant={isNarrow ? 'figure' : 'title'} numberOfLines={1} adjustsFontSizeToFit>
          {formatValue(value)}
        </Text>

        <Text variant="tag" color="neutral">
          {label}
        </Text>
        {previousText ? (
          <Text variant="caption" color="textMuted">
            {previousText}
          </Text>
        ) : null}
      </View>
    </Card>
  );
}
