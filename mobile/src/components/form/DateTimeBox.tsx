import { type ReactElement, useState } from 'react';
import { useAdapters } from '@/adapters/Adapters';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { formatDate, formatTime } from '@/utils/formatTime';
import { SelectBox } from './SelectBox';

interface DateTimeBoxProps {
  mode: 'date' | 'time';
  label: string;
  value: string;
  onChange: (value: string) => void;
  isInvalid?: boolean;
}

/** Shows a local date or time of day, and edits it with the system picker. */
export function DateTimeBox({
  mode,
  label,
  value,
  onChange,
  isInvalid,
}: DateTimeBoxProps): ReactElement {
  const { DateTimePicker } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);
  const isNarrow = useIsNarrow();
  const icon = mode === 'date' ? 'calendar-outline' : 'time-outline';
  return (
    <>
      <SelectBox
        label={label}
        valueText={mode === 'date' ? formatDate(value) : formatTime(value)}
        icon={isNarrow ? undefined : icon}
        isInvalid={isInvalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={label}
          value={value}
          onDismiss={() => setIsOpen(false)}
          onConfirm={(nextValue) => {
            setIsOpen(false);
            onChange(nextValue);
          }}
        />
      )}
    </>
  );
}
