import { type ReactElement, useState } from 'react';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { LinkButton } from '@/components/LinkButton';
import { ListCard } from '@/components/ListCard';
import type { QuickBookFieldsProps } from './quickBookValues';

export function OptionalFields({ form }: QuickBookFieldsProps): ReactElement {
  const [isNoteRequested, setIsNoteRequested] = useState(false);
  const [hasInitialNote] = useState(() => form.getValues('notes') !== '');
  return (
    <>
      {isNoteRequested || hasInitialNote ? (
        <TextField
          control={form.control}
          name="notes"
          label="Private notes"
          multiline
          autoFocus={isNoteRequested}
        />
      ) : (
        <LinkButton
          icon="add"
          label="Add a note"
          className="-my-1.5 self-start"
          onPress={() => setIsNoteRequested(true)}
        />
      )}
      <ListCard>
        <SwitchField control={form.control} name="isExternal" title="Booked on another site" />
      </ListCard>
    </>
  );
}
