import { type ReactElement, useState } from 'react';
import type { DateTimePickerProps } from '@/adapters/Adapters';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { FONT_FAMILIES } from '@/constants/tokens';

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const [value, setValue] = useState(props.value);
  return (
    <Sheet title={props.title} onClose={props.onDismiss}>
      <input
        type={props.mode}
        aria-label={props.title}
        value={value}
        onChange={(event) => setValue(event.target.value)}
        className="h-14 rounded-control border border-inputBorder bg-surface px-4 text-text"
        style={{ fontFamily: FONT_FAMILIES.regular, colorScheme: 'light dark' }}
      />
      <Button label="Done" isDisabled={value === ''} onPress={() => props.onConfirm(value)} />
    </Sheet>
  );
}
