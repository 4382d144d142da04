import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useAdapters } from '@/adapters/Adapters';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/form/Field';
import { formatTime } from '@/utils/formatTime';
import type { TripForm } from '../tripForm';

export function DepartureTimesField({ control }: Pick<TripForm, 'control'>): ReactElement {
  const { DateTimePicker } = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {
    field: { ref, value: times, onChange },
    fieldState,
  } = useController({ control, name: 'departureTimes' });

  function addTime(time: string): void {
    setIsPickerOpen(false);
    onChange([...new Set([...times, time])].sort());
  }

  return (
    <Field
      label="Departure times"
      hint={times.length === 0 ? 'Without set times, the trip can start on any hour' : undefined}
      error={fieldState.error?.message}
      focusRef={ref}
    >
      <View className="flex-row flex-wrap gap-2">
        {times.map((time) => (
          <Chip
            key={time}
            label={formatTime(time)}
            accessibilityLabel={`Remove ${formatTime(time)}`}
            trailingIcon="close"
            onPress={() => onChange(times.filter((other) => other !== time))}
          />
        ))}
        <Chip icon="add" label="Add a time" onPress={() => setIsPickerOpen(true)} />
      </View>
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title="Departure time"
          value={times.length === 0 ? '07:00' : '13:00'}
          onConfirm={addTime}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
