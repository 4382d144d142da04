import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useDebounce } from 'use-debounce';
import { SEARCH_DELAY_MS } from '@/components/form/SearchBox';
import {
  EMAIL_INPUT_PROPS,
  NAME_INPUT_PROPS,
  PHONE_INPUT_PROPS,
  TextField,
} from '@/components/form/TextField';
import { GuestRow } from '@/components/guest/GuestRow';
import { ListCard } from '@/components/ListCard';
import { Pill } from '@/components/Pill';
import { useGuestSuggestions } from '@/services/guestService';
import { useIsOffline } from '@/stores/connectivityStore';
import type { Guest } from '@/types/models';
import { formatTripNumber } from '@/utils/formatText';
import { getGuestValues, type QuickBookFieldsProps } from './quickBookValues';

export function GuestFields({ form }: QuickBookFieldsProps): ReactElement {
  const { control } = form;
  const isOffline = useIsOffline();
  const [name, repeatGuest] = useWatch({ control, name: ['guest.name', 'repeatGuest'] });
  const [search] = useDebounce(name.trim(), SEARCH_DELAY_MS);
  const suggestions = useGuestSuggestions(repeatGuest ? '' : search);

  function selectGuest(guest: Guest): void {
    Keyboard.dismiss();
    form.setValue('repeatGuest', guest);
    form.setValue('guest', getGuestValues(guest), { shouldDirty: true, shouldValidate: true });
  }

  /** Another name is another person, so the picked guest's contact details must not carry over. */
  function deselectGuest(): void {
    if (!repeatGuest) return;
    form.setValue('repeatGuest', null);
    for (const key of ['phone', 'email'] as const) {
      if (form.getValues(`guest.${key}`) === repeatGuest[key]) form.setValue(`guest.${key}`, '');
    }
  }

  return (
    <>
      <TextField
        control={control}
        name="guest.name"
        label="Guest"
        placeholder="Name"
        autoComplete="off"
        onChangeText={deselectGuest}
        trailing={
          repeatGuest && (
            <Pill
              tone="accent"
              label={
                repeatGuest.bookingCount && !isOffline
                  ? formatTripNumber(repeatGuest.bookingCount + 1)
                  : 'Saved guest'
              }
            />
          )
        }
        {...NAME_INPUT_PROPS}
      />
      <ListCard>
        {suggestions.map((guest) => (
          <GuestRow key={guest.id} guest={guest} onPress={() => selectGuest(guest)} />
        ))}
      </ListCard>
      <TextField
        control={control}
        name="guest.phone"
        label="Phone"
        isLabelHidden
        placeholder="Phone (optional)"
        autoComplete="off"
        {...PHONE_INPUT_PROPS}
      />
      <TextField
        control={control}
        name="guest.email"
        label="Email"
        isLabelHidden
        placeholder="Email (optional)"
        autoComplete="off"
        {...EMAIL_INPUT_PROPS}
      />
    </>
  );
}
