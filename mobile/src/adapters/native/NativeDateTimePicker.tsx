import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform, View } from 'react-native';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useColors } from '@/hooks/useColors';
import type { DateTimePickerProps } from '../Adapters';

type PickerMode = DateTimePickerProps['mode'];

// The picker works in the device's zone. Noon, and a date on which no zone changed its clocks,
// keep daylight saving from shifting the value.
function toPickerDate(mode: PickerMode, value: string): Date {
  return parseISO(mode === 'date' ? `${value}T12:00` : `2024-01-17T${value}`);
}

function toLocalValue(mode: PickerMode, date: Date): string {
  return format(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}

function AndroidPicker({ mode, value, onConfirm, onDismiss }: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value: toPickerDate(mode, value),
      onValueChange: (_event, date) => onConfirm(toLocalValue(mode, date)),
      onDismiss,
      onError: onDismiss,
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

function IosPicker({
  mode,
  title,
  value,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  const colors = useColors();
  const [date, setDate] = useState(() => toPickerDate(mode, value));
  return (
    <Sheet title={title} onClose={onDismiss}>
      <View className="items-center">
        <DateTimePicker
          testID="date-time-picker"
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          minuteInterval={5}
          accentColor={colors.link}
          value={date}
          onValueChange={(_event, nextDate) => setDate(nextDate)}
        />
      </View>
      <Button label="Done" onPress={() => onConfirm(toLocalValue(mode, date))} />
    </Sheet>
  );
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
