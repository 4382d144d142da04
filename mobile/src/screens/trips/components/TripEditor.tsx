import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FieldRow } from '@/components/form/FieldRow';
import { FormScreen } from '@/components/form/FormScreen';
import { MoneyField } from '@/components/form/MoneyField';
import { SwitchField } from '@/components/form/SwitchField';
import { TagsField } from '@/components/form/TagsField';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { IconWell } from '@/components/IconWell';
import { ListCard } from '@/components/ListCard';
import { Section } from '@/components/Section';
import { useBusiness } from '@/hooks/useAccount';
import { useSaveTrip } from '@/services/tripService';
import { waitForUploads } from '@/services/uploads/waitForUploads';
import type { Trip } from '@/types/models';
import { showSuccess } from '@/utils/feedback';
import { createTripSchema, getNewTripValues, getTripValues } from '../tripForm';
import { useTripDeletion } from '../useTripDeletion';
import { CoverField } from './CoverField';
import { DepartureTimesField } from './DepartureTimesField';

interface TripEditorProps {
  title: string;
  trips: Trip[];
  /** Absent for a new trip. */
  trip: Trip | undefined;
}

export function TripEditor({ title, trips, trip }: TripEditorProps): ReactElement {
  const navigation = useNavigation();
  const business = useBusiness();
  const saveTrip = useSaveTrip(trip?.id);
  const deletion = useTripDeletion(trip);
  const form = useZodForm({
    schema: createTripSchema(business),
    defaultValues: trip ? getTripValues(trip, business) : getNewTripValues(trips),
    onSubmit: async ({ photoIds = [], ...values }) => {
      await waitForUploads(photoIds);
      await saveTrip.mutateAsync({ ...values, photoIds, coverPhotoId: photoIds[0] ?? null });
      showSuccess('Trip saved');
      navigation.goBack();
    },
  });
  const { control } = form;

  return (
    <FormScreen form={form} title={title} submitLabel="Save trip" deletion={deletion}>
      <CoverField control={control} />
      <TextField
        control={control}
        name="title"
        label="Trip name"
        placeholder="Half-Day Inshore"
        autoCapitalize="words"
      />
      <TagsField control={control} name="species" label="Species" placeholder="Redfish, Snook" />
      <FieldRow>
        <TextField
          control={control}
          name="durationHours"
          label="Duration"
          suffix="hours"
          inputMode="decimal"
        />
        <TextField
          control={control}
          name="capacity"
          label="Capacity"
          suffix="guests"
          inputMode="numeric"
        />
      </FieldRow>
      <DepartureTimesField control={control} />
      <Section title="Price">
        <MoneyField
          control={control}
          name="basePrice"
          label="Price per trip"
          hint="Covers up to 2 guests"
        />
        <FieldRow>
          <MoneyField
            control={control}
            name="extraGuestPrice"
            label="Each extra guest"
            placeholder="0"
          />
          <TextField
            control={control}
            name="depositPct"
            label="Deposit"
            suffix="%"
            inputMode="numeric"
          />
        </FieldRow>
      </Section>
      <Section title="For your guests">
        <TextField
          control={control}
          name="description"
          label="Description"
          placeholder="What a day on this trip is like"
          multiline
        />
        <TextField
          control={control}
          name="meetingPoint"
          label="Meeting point"
          icon="location-outline"
          placeholder="Marina, ramp or address"
        />
        <TextField
          control={control}
          name="guestInstructions"
          label="Guest instructions"
          placeholder="What to bring, licenses, parking"
          multiline
        />
        <ListCard>
          <SwitchField
            control={control}
            name="active"
            title="On your website"
            subtitle="Guests can see and book it"
            leading={<IconWell icon="globe-outline" tone="success" />}
          />
        </ListCard>
      </Section>
    </FormScreen>
  );
}
