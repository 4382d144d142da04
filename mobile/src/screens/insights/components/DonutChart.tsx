import type { ReactElement } from 'react';
import { Circle, G, Svg } from 'react-native-svg';

const SIZE = 104;
const THICKNESS = 18;
const CENTER = SIZE / 2;
const RADIUS = CENTER - THICKNESS / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const GAP_LENGTH = 2.5;

interface Segment {
  count: number;
  color: string;
}

function sumCounts(segments: Segment[]): number {
  return segments.reduce((sum, { count }) => sum + count, 0);
}

/** Draws the segments clockwise from the top. Its legend is its text alternative. */
export function DonutChart({ segments }: { segments: Segment[] }): ReactElement {
  const visibleSegments = segments.filter(({ count }) => count > 0);
  const unitLength = CIRCUMFERENCE / sumCounts(visibleSegments);
  const gapLength = visibleSegments.length > 1 ? GAP_LENGTH : 0;
  return (
    <Svg aria-hidden width={SIZE} height={SIZE}>
      <G transform={`rotate(-90 ${CENTER} ${CENTER})`}>
        {visibleSegments.map(({ count, color }, index) => (
          <Circle
            key={color}
            cx={CENTER}
            cy={CENTER}
            r={RADIUS}
            fill="none"
            stroke={color}
            strokeWidth={THICKNESS}
            strokeDasharray={[
              0,
              sumCounts(visibleSegments.slice(0, index)) * unitLength,
              Math.max(count * unitLength - gapLength, 1),
              CIRCUMFERENCE,
            ]}
          />
        ))}
      </G>
    </Svg>
  );
}
