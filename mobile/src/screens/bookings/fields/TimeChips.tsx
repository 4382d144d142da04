import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useAdapters } from '@/adapters/Adapters';
import { Chip } from '@/components/Chip';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { formatTime } from '@/utils/formatTime';

const FOUR_COLUMN_WIDTH = 320;

interface TimeChipsProps {
  suggestedTimes: string[];
  /** Empty until a time is picked. */
  selectedTime: string;
  isTaken: (time: string) => boolean;
  onChange: (time: string) => void;
}

export function TimeChips({
  suggestedTimes,
  selectedTime,
  isTaken,
  onChange,
}: TimeChipsProps): ReactElement {
  const { DateTimePicker } = useAdapters();
  const isNarrow = useIsNarrow(FOUR_COLUMN_WIDTH);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const times = [...new Set([...suggestedTimes, selectedTime])].filter(Boolean).sort();
  const cellClassName = `p-[3px] ${isNarrow ? 'w-1/3' : 'w-1/4'}`;
  return (
    <View className="-m-[3px] flex-row flex-wrap pt-1.5">
      {times.map((time) => (
        <View key={time} className={cellClassName}>
          <Chip
            label={formatTime(time)}
            accessibilityLabel={isTaken(time) ? `${formatTime(time)}, taken` : undefined}
            isSelected={time === selectedTime}
            isStruckOut={isTaken(time)}
            onPress={() => onChange(time)}
            className="px-0"
          />
        </View>
      ))}
      <View className={`grow ${cellClassName}`}>
        <Chip
          label="Other"
          accessibilityLabel="Other time"
          onPress={() => setIsPickerOpen(true)}
          className="px-0"
        />
      </View>
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title="Start time"
          value={selectedTime || '08:00'}
          onDismiss={() => setIsPickerOpen(false)}
          onConfirm={(time) => {
            setIsPickerOpen(false);
            onChange(time);
          }}
        />
      )}
    </View>
  );
}
