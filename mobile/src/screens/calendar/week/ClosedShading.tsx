import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Hatching } from '@/components/schedule/Hatching';
import { Text } from '@/components/Text';
import { isDateClosed, listClosedRanges, type OpenWindows } from '@/utils/openHours';
import { type HourRange, measureRange } from './weekLayout';

interface ClosedShadingProps {
  date: string;
  hours: HourRange;
  openWindows: OpenWindows;
}

/** Shades the closed time of a day column. It lies under the hour cells, which stay pressable. */
export function ClosedShading({ date, hours, openWindows }: ClosedShadingProps): ReactElement[] {
  return listClosedRanges(openWindows, date)
    .map((range) => measureRange(range, date, hours))
    .filter(({ height }) => height > 0)
    .map((extent) => (
      <View
        key={extent.top}
        aria-hidden
        style={extent}
        className="absolute inset-x-px overflow-hidden rounded-lg pl-[3px] pt-[3px]"
      >
        <Hatching isFaint />
        {isDateClosed(openWindows, date) && (
          <Text variant="micro" color="neutral" allowFontScaling={false}>
            Off
          </Text>
        )}
      </View>
    ));
}
