import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Switch } from '@/components/Switch';
import { MAX_FONT_SCALE, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatWindows } from '@/utils/formatHours';
import type { TimeWindow } from '@/utils/openHours';
import { formatWeekday } from '../weeklyHours';
import { HoursBar } from './HoursBar';

const NAME_WIDTH = 46;

interface WeekdayRowProps {
  weekday: number;
  windows: TimeWindow[];
  onPress: () => void;
  onToggle: (isOpen: boolean) => void;
}

export function WeekdayRow({ weekday, windows, onPress, onToggle }: WeekdayRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const name = formatWeekday(weekday);
  return (
    <View className="flex-row items-center gap-3">
      <Touchable
        aria-label={`${name} hours, ${formatWindows(windows) || 'Closed'}`}
        onPress={onPress}
        className="min-h-11 flex-1 flex-row items-center"
      >
        <Text variant="action" style={{ width: NAME_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) }}>
          {formatWeekday(weekday, 'EEE')}
        </Text>
        <HoursBar windows={windows} />
      </Touchable>
      <Switch label={`Open on ${name}s`} isOn={windows.length > 0} onChange={onToggle} />
    </View>
  );
}
