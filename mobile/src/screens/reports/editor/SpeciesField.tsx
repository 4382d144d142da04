import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { TagsField } from '@/components/form/TagsField';
import { Pill } from '@/components/Pill';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { useSpeciesSuggestions } from '@/services/reportService';
import type { ReportFieldProps } from './reportForm';

export function SpeciesField({ control }: ReportFieldProps): ReactElement {
  const suggestions = useSpeciesSuggestions();
  const {
    field: { ref, value },
    fieldState,
  } = useController({ control, name: 'species' });
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <Field error={fieldState.error?.message} focusRef={ref}>
      <Touchable
        aria-label={[...value, 'Add species'].join(', ')}
        onPress={() => setIsOpen(true)}
        className="min-h-11 flex-row flex-wrap items-center gap-1.5 overflow-hidden py-3"
      >
        {value.map((name) => (
          <Pill key={name} label={name} tone="info" />
        ))}
        <Pill label="Add species" icon="add" tone="neutral" />
      </Touchable>
      {isOpen && (
        <Sheet title="What did you catch?" onClose={closeSheet}>
          <TagsField
            control={control}
            name="species"
            label="Species"
            placeholder="Redfish, Snook"
            suggestions={suggestions}
          />
          <Button label="Done" onPress={closeSheet} />
        </Sheet>
      )}
    </Field>
  );
}
