import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { formatLocal, formatLongDate } from '@/utils/formatTime';
import { listDates, shiftDate } from '@/utils/localTime';
import { DateSheet } from './DateSheet';

interface DateStripProps {
  date: string;
  today: string;
  guideUserId: string | undefined;
  onChange: (date: string) => void;
}

const CELL_CLASS_NAME = 'min-h-[58px] flex-1 items-center justify-center rounded-control border';

/** A few days around the selected one, and a button for any other date. */
export function DateStrip({ date, today, guideUserId, onChange }: DateStripProps): ReactElement {
  const dayCount = useIsNarrow() ? 4 : 5;
  const [preferredStartDate, setPreferredStartDate] = useState(today);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const startDate = listDates(preferredStartDate, dayCount).includes(date)
    ? preferredStartDate
    : shiftDate(date, -1);

  return (
    <View className="flex-row gap-1.5">
      {listDates(startDate, dayCount).map((day) => {
        const color = day === date ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={day}
            role="radio"
            aria-checked={day === date}
            aria-label={formatLongDate(day)}
            onPress={() => {
              setPreferredStartDate(startDate);
              onChange(day);
            }}
            className={`${CELL_CLASS_NAME} ${day === date ? 'border-primary bg-primary' : 'border-inputBorder bg-surface'}`}
          >
            <Text variant="caption" color={color} maxFontSizeMultiplier={1.2}>
              {day === today ? 'Today' : formatLocal(day, 'EEE')}
            </Text>
            <Text variant="section" color={color}>
              {formatLocal(day, 'd')}
            </Text>
          </Touchable>
        );
      })}
      <Touchable
        aria-label="Another date"
        onPress={() => setIsSheetOpen(true)}
        className={`${CELL_CLASS_NAME} border-inputBorder bg-surface`}
      >
        <Icon name="calendar-outline" color="text" />
      </Touchable>
      {isSheetOpen && (
        <DateSheet
          date={date}
          today={today}
          guideUserId={guideUserId}
          onClose={() => setIsSheetOpen(false)}
          onSelect={(day) => {
            setIsSheetOpen(false);
            onChange(day);
          }}
        />
      )}
    </View>
  );
}
