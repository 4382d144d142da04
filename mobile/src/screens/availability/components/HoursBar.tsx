import { Fragment, type ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';
import { Text } from '@/components/Text';
import { formatWindow } from '@/utils/formatHours';
import { formatCompactTime } from '@/utils/formatTime';
import { convertTimeToMinutes, type TimeWindow } from '@/utils/openHours';

const TRACK = { start: '04:00', end: '22:00' };
const CHARACTER_WIDTH = 7;
const LABEL_PADDING = 10;

interface Segment extends TimeWindow {
  label: string;
}

function countWindowMinutes({ start, end }: TimeWindow): number {
  return Math.max(convertTimeToMinutes(end) - convertTimeToMinutes(start), 0);
}

function measureWidth(window: TimeWindow): DimensionValue {
  return `${(100 * countWindowMinutes(window)) / countWindowMinutes(TRACK)}%`;
}

/** Labels get shorter as windows share the track: `6 AM – 12 PM`, `6a–12p`, then one count. */
function listSegments(windows: TimeWindow[]): Segment[] {
  const [first, ...others] = windows;
  const last = others.at(-1);
  if (!first) return [];
  if (!last) return [{ ...first, label: formatWindow(first) }];
  if (windows.length > 2) {
    return [{ start: first.start, end: last.end, label: `${windows.length} time ranges` }];
  }
  return windows.map((window) => ({
    ...window,
    label: `${formatCompactTime(window.start)}–${formatCompactTime(window.end)}`,
  }));
}

/** Draws a day's windows to scale, widened where a label needs the room. */
export function HoursBar({ windows }: { windows: TimeWindow[] }): ReactElement {
  const segments = listSegments(windows);
  return (
    <View className="min-h-7 flex-1 flex-row items-center overflow-hidden rounded-lg bg-surfaceMuted">
      {segments.length === 0 && (
        <Text variant="caption" color="textMuted" className="flex-1 text-center">
          Closed
        </Text>
      )}
      {segments.map((segment, index) => {
        const gap = { start: segments[index - 1]?.end ?? TRACK.start, end: segment.start };
        return (
          <Fragment key={segment.start}>
            <View
              className={`shrink ${index > 0 ? 'min-w-0.5' : ''}`}
              style={{ width: measureWidth(gap) }}
            />
            <View
              className="shrink items-center justify-center self-stretch rounded-lg bg-infoTint"
              style={{
                width: measureWidth(segment),
                minWidth: segment.label.length * CHARACTER_WIDTH + LABEL_PADDING,
              }}
            >
              <Text variant="tag" color="info" numberOfLines={1} adjustsFontSizeToFit>
                {segment.label}
              </Text>
            </View>
          </Fragment>
        );
      })}
    </View>
  );
}
