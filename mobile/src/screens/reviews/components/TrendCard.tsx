import { Fragment, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { TEXT_STYLES } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';
import type { ReviewSummary } from '@/services/reviewService';
import { formatLocal } from '@/utils/formatTime';
import { calculateTrendPoints } from '../calculateTrendPoints';

type Trend = ReviewSummary['trend'];

const CHART_HEIGHT = 88;
const LABEL_HEIGHT = 22;

function describeTrend(trend: Trend): string {
  const months = trend.map(
    ({ month, averageRating }) =>
      `${formatLocal(`${month}-01`, 'MMMM')} ${averageRating?.toFixed(1) ?? 'no reviews'}`,
  );
  return `Average rating by month: ${months.join(', ')}`;
}

function TrendLine({ trend, width }: { trend: Trend; width: number }): ReactElement {
  const colors = useColors();
  const points = calculateTrendPoints(trend, { width, top: LABEL_HEIGHT, bottom: CHART_HEIGHT });
  const [firstPoint] = points;
  if (!firstPoint) {
    return (
      <Text color="textMuted" className="text-center">
        No reviews in these months
      </Text>
    );
  }
  const linePath = `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Path d={`${linePath}V${CHART_HEIGHT}H${firstPoint.x}Z`} fill={colors.infoTint} />
      <Path d={`M0 ${CHART_HEIGHT}H${width}`} stroke={colors.border} strokeWidth={2} />
      <Path d={linePath} fill="none" stroke={colors.link} strokeWidth={2.5} />
      {points.map(({ x, y, rating }, index) => (
        <Fragment key={index}>
          <Circle cx={x} cy={y} r={4} fill={colors.surface} stroke={colors.link} strokeWidth={2} />
          <SvgText
            x={x}
            y={y - 10}
            textAnchor="middle"
            fill={colors.text}
            fontFamily={TEXT_STYLES.micro.fontFamily}
            fontSize={TEXT_STYLES.micro.fontSize}
          >
            {rating.toFixed(1)}
          </SvgText>
        </Fragment>
      ))}
    </Svg>
  );
}

export function TrendCard({ trend }: { trend: Trend }): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <Card className="gap-2 p-4">
      <Text role="heading" aria-level={2} variant="section">
        Last 6 months
      </Text>
      <View accessible role="img" aria-label={describeTrend(trend)} className="gap-1">
        <View
          className="justify-center"
          style={{ height: CHART_HEIGHT }}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && <TrendLine trend={trend} width={width} />}
        </View>
        <View className="flex-row">
          {trend.map(({ month }) => (
            <Text key={month} variant="caption" color="textMuted" className="flex-1 text-center">
              {formatLocal(`${month}-01`, 'MMM')}
            </Text>
          ))}
        </View>
      </View>
    </Card>
  );
}
