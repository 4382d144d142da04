import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FormScreen } from '@/components/form/FormScreen';
import { useZodForm } from '@/components/form/useZodForm';
import { useMembership } from '@/hooks/useAccount';
import { useLocalNow } from '@/hooks/useLocalNow';
import { useCreateBooking } from '@/services/bookingService';
import type { Trip } from '@/types/models';
import { showSuccess } from '@/utils/feedback';
import { getDatePart } from '@/utils/localTime';
import { ConflictSheet } from '../components/ConflictSheet';
import { PriceSummary } from '../components/PriceSummary';
import { PartySizeField } from '../fields/PartySizeField';
import { SlotField } from '../fields/SlotField';
import { TripField } from '../fields/TripField';
import type { QuickBookParams } from '../routes';
import { useBookingConflict } from '../useBookingConflict';
import { GuestFields } from './GuestFields';
import { OptionalFields } from './OptionalFields';
import { PaymentFields } from './PaymentFields';
import { buildBookingRequest, createQuickBookSchema, getGuestValues } from './quickBookValues';

interface QuickBookFormProps {
  trips: Trip[];
  defaultTrip: Trip;
  params: QuickBookParams;
}

export function QuickBookForm({ trips, defaultTrip, params }: QuickBookFormProps): ReactElement {
  const navigation = useNavigation();
  const { business, userId } = useMembership();
  const localNow = useLocalNow();
  const createBooking = useCreateBooking();
  const { refusedSlot, catchConflict, clearConflict } = useBookingConflict();
  // One id for every attempt, so that a retry cannot create a second booking.
  const [bookingId] = useState(randomUUID);

  const form = useZodForm({
    schema: createQuickBookSchema(trips, business),
    defaultValues: {
      tripId: defaultTrip.id,
      localStart: params.localStart ?? getDatePart(localNow),
      guest: getGuestValues(params.guest),
      repeatGuest: params.guest ?? null,
      partySize: Math.min(2, defaultTrip.capacity),
      paymentChoice: 'none',
      cashAmount: '',
      notes: '',
      isExternal: false,
    },
    onSubmit: (values) =>
      catchConflict(values.localStart, async () => {
        await createBooking.mutateAsync(buildBookingRequest(bookingId, values, business));
        showSuccess('Trip booked');
        navigation.dispatch(StackActions.replace('BookingDetail', { bookingId }));
      }),
    fieldsByErrorCode: { SKIPPED_LOCAL_TIME: 'localStart', GUEST_EMAIL_TAKEN: 'guest.email' },
  });
  const { control } = form;

  const [tripId, partySize] = useWatch({ control, name: ['tripId', 'partySize'] });
  const trip = trips.find(({ id }) => id === tripId) ?? defaultTrip;
  const price = trip.pricesByPartySize[partySize - 1];
  const criteria = {
    departureTimes: trip.departureTimes,
    durationMinutes: Math.round(trip.durationHours * 60),
    userIds: [userId],
    excludedBookingId: bookingId,
  };

  return (
    <FormScreen
      form={form}
      title="Quick Book"
      submitLabel="Book trip"
      summary={<PriceSummary price={price} />}
    >
      <TripField control={control} name="tripId" trips={trips} />
      <SlotField control={control} name="localStart" criteria={criteria} />
      <GuestFields form={form} />
      <PartySizeField control={control} name="partySize" prices={trip.pricesByPartySize} />
      <PaymentFields form={form} price={price} />
      <OptionalFields form={form} />
      {refusedSlot && (
        <ConflictSheet
          refusedSlot={refusedSlot}
          criteria={criteria}
          onPickStart={(localStart) => form.setValue('localStart', localStart)}
          onClose={clearConflict}
        />
      )}
    </FormScreen>
  );
}
