import type { ReactElement } from 'react';
import { DARK_COLORS, FONT_FAMILIES } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';
import { MAP_LABELS, OUTLINES } from './coastline';
import type { Point, Projection } from './projection';

const LIGHT_PALETTE = { water: '#A5D4F2', shallows: '#D3EEFA', land: '#EAF1DD', shore: '#C2D3AC' };
const DARK_PALETTE = { water: '#0E2442', shallows: '#1C4670', land: '#22323A', shore: '#3A535C' };
const SHALLOWS_WIDTHS = [56, 30, 12];
const MAX_LABELLED_LNG_SPAN = 1;

/** Curves through the midpoint of each edge, which rounds the outline's corners. */
function buildOutlinePath(points: Point[]): string {
  const curves = points.map((point, index) => {
    const next = points[(index + 1) % points.length] ?? point;
    return {
      control: `${point.x},${point.y}`,
      end: `${(point.x + next.x) / 2},${(point.y + next.y) / 2}`,
    };
  });
  return `M${curves.at(-1)?.end}${curves.map(({ control, end }) => `Q${control} ${end}`).join('')}Z`;
}

export function CoastChart({ projection }: { projection: Projection }): ReactElement {
  const colors = useColors();
  const palette = colors === DARK_COLORS ? DARK_PALETTE : LIGHT_PALETTE;
  const { toPoint, visibleRegion } = projection;
  const landPath = OUTLINES.map((outline) => buildOutlinePath(outline.map(toPoint))).join('');
  const labels = visibleRegion.lngSpan < MAX_LABELLED_LNG_SPAN ? MAP_LABELS : [];
  return (
    <svg aria-hidden width="100%" height="100%" style={{ background: palette.water }}>
      <g fill="none" stroke={palette.shallows} strokeOpacity={0.35} strokeLinejoin="round">
        {SHALLOWS_WIDTHS.map((width) => (
          <path key={width} d={landPath} strokeWidth={width} />
        ))}
      </g>
      <path d={landPath} fill={palette.land} stroke={palette.shore} />
      <g fontFamily={FONT_FAMILIES.medium} fontSize={11} textAnchor="middle">
        {labels.map(({ text, isWater, ...coordinates }) => (
          <text
            key={text}
            {...toPoint(coordinates)}
            fill={isWater ? colors.info : colors.neutral}
            fontStyle={isWater ? 'italic' : 'normal'}
          >
            {text}
          </text>
        ))}
      </g>
    </svg>
  );
}
