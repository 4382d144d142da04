import { type ReactElement, useState } from 'react';
import type { Coordinates } from '@/adapters/MediaAdapters';
import { formatCoordinates } from '@/utils/mapRegion';
import { SelectBox } from '../form/SelectBox';
import { PinPicker } from './PinPicker';

interface PinBoxProps {
  value: Coordinates | null;
  onChange: (pin: Coordinates | null) => void;
}

/** Shows a pin's coordinates, and edits them on a map. */
export function PinBox({ value, onChange }: PinBoxProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectBox
        hasChevron
        label="Location"
        icon="location-outline"
        valueText={value ? formatCoordinates(value) : 'Drop a pin'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PinPicker
          value={value}
          onDismiss={() => setIsOpen(false)}
          onConfirm={(pin) => {
            setIsOpen(false);
            onChange(pin);
          }}
        />
      )}
    </>
  );
}
