import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useAdapters } from '@/adapters/Adapters';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { TextField } from '@/components/form/TextField';
import { PinPicker } from '@/components/photo/PinPicker';
import { Sheet } from '@/components/Sheet';
import { useLocalNow } from '@/hooks/useLocalNow';
import { getDatePart } from '@/utils/localTime';
import { formatReportDate } from '../reportText';
import { MAX_CONDITIONS_LENGTH, type ReportFieldProps } from './reportForm';

/** The date, the pin and the water conditions. Each chip opens its own picker. */
export function DetailChips({ control }: ReportFieldProps): ReactElement {
  const { DateTimePicker } = useAdapters();
  const { field: date } = useController({ control, name: 'date' });
  const { field: pin } = useController({ control, name: 'pin' });
  const conditions = useWatch({ control, name: 'conditions' }).trim();
  const dateText = formatReportDate(date.value, getDatePart(useLocalNow()));
  const [openPicker, setOpenPicker] = useState<'date' | 'pin' | 'conditions'>();
  const closePicker = (): void => setOpenPicker(undefined);

  return (
    <>
      <View className="flex-row flex-wrap gap-1.5 pt-1.5">
        <Chip
          icon="calendar-outline"
          label={dateText}
          accessibilityLabel={`Date: ${dateText}`}
          className="px-2.5"
          onPress={() => setOpenPicker('date')}
        />
        <Chip
          icon="location-outline"
          label={pin.value ? 'Pin is private' : 'Add pin'}
          className="px-2.5"
          onPress={() => setOpenPicker('pin')}
        />
        <Chip
          icon="water-outline"
          label={conditions || 'Conditions'}
          accessibilityLabel={conditions ? `Conditions: ${conditions}` : 'Conditions'}
          className="px-2.5"
          onPress={() => setOpenPicker('conditions')}
        />
      </View>
      {openPicker === 'date' && (
        <DateTimePicker
          mode="date"
          title="Day on the water"
          value={date.value}
          onDismiss={closePicker}
          onConfirm={(value) => {
            closePicker();
            date.onChange(value);
          }}
        />
      )}
      {openPicker === 'pin' && (
        <PinPicker
          value={pin.value}
          onDismiss={closePicker}
          onConfirm={(value) => {
            closePicker();
            pin.onChange(value);
          }}
        />
      )}
      {openPicker === 'conditions' && (
        <Sheet title="Water conditions" onClose={closePicker}>
          <TextField
            control={control}
            name="conditions"
            label="Water conditions"
            isLabelHidden
            icon="water-outline"
            placeholder="Clear, 72°, falling tide"
            hint="Clarity, temperature, tide, flow or wind"
            autoFocus
            maxLength={MAX_CONDITIONS_LENGTH}
            enterKeyHint="done"
            onSubmitEditing={closePicker}
          />
          <Button label="Done" onPress={closePicker} />
        </Sheet>
      )}
    </>
  );
}
