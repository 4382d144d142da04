import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FormScreen } from '@/components/form/FormScreen';
import { useZodForm } from '@/components/form/useZodForm';
import { useMembership } from '@/hooks/useAccount';
import { useLocalNow } from '@/hooks/useLocalNow';
import { textUnsentPaymentLink } from '@/screens/payments/paymentLinkText';
import { CrewField } from '@/screens/team/crew/CrewField';
import { useQueueableWrite } from '@/services/bookingService';
import { useQueuedBooking } from '@/stores/writeQueueStore';
import type { Trip } from '@/types/models';
import { showSuccess } from '@/utils/feedback';
import { getDatePart } from '@/utils/localTime';
import { listAssigneeIds } from '@/utils/scheduleItems';
import { ConflictSheet } from '../components/ConflictSheet';
import { PriceSummary } from '../components/PriceSummary';
import { PartySizeField } from '../fields/PartySizeField';
import { SlotField } from '../fields/SlotField';
import { TripField } from '../fields/TripField';
import type { QuickBookParams } from '../routes';
import { getDurationMinutes } from '../slots';
import { useBookingConflict } from '../useBookingConflict';
import { buildBookingPreview } from './buildBookingPreview';
import { GuestFields } from './GuestFields';
import { OptionalFields } from './OptionalFields';
import { PaymentFields } from './PaymentFields';
import {
  buildBookingRequest,
  createQuickBookSchema,
  getNewBookingValues,
  getQueuedBookingValues,
  type QuickBookValues,
} from './quickBookValues';

interface QuickBookFormProps {
  trips: Trip[];
  defaultTrip: Trip;
  params: QuickBookParams;
}

export function QuickBookForm({ trips, defaultTrip, params }: QuickBookFormProps): ReactElement {
  const navigation = useNavigation();
  const { business, userId } = useMembership();
  const localNow = useLocalNow();
  const saveWrite = useQueueableWrite();
  const failedBooking = useQueuedBooking(params.failedBookingId);
  const { refusedSlot, catchConflict, clearConflict } = useBookingConflict();
  // One id for every attempt, so that a retry cannot create a second booking.
  const [bookingId] = useState(() => params.failedBookingId ?? randomUUID());

  const findTrip = (tripId: string): Trip => trips.find(({ id }) => id === tripId) ?? defaultTrip;

  async function bookTrip(values: QuickBookValues): Promise<void> {
    const request = buildBookingRequest(bookingId, values, business);
    const preview = buildBookingPreview(request, findTrip(values.tripId), userId);
    const outcome = await saveWrite.mutateAsync({ kind: 'booking', request, preview });
    showSuccess(outcome === 'sent' ? 'Trip booked' : 'Saved to send later');
    navigation.dispatch(StackActions.replace('BookingDetail', { bookingId }));
    if (outcome === 'sent' && values.paymentChoice === 'card_link') {
      void textUnsentPaymentLink(bookingId, business);
    }
  }

  const form = useZodForm({
    schema: createQuickBookSchema(trips, business),
    defaultValues: failedBooking
      ? getQueuedBookingValues(failedBooking, business)
      : getNewBookingValues(params, defaultTrip, userId, getDatePart(localNow)),
    onSubmit: (values) => catchConflict(values.localStart, () => bookTrip(values)),
    fieldsByErrorCode: { SKIPPED_LOCAL_TIME: 'localStart', GUEST_EMAIL_TAKEN: 'guest.email' },
  });
  const { control } = form;

  const [tripId, localStart, partySize, crew] = useWatch({
    control,
    name: ['tripId', 'localStart', 'partySize', 'crew'],
  });
  const trip = findTrip(tripId);
  const price = trip.pricesByPartySize[partySize - 1];
  const criteria = {
    departureTimes: trip.departureTimes,
    durationMinutes: getDurationMinutes(trip),
    userIds: listAssigneeIds(crew),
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
      <CrewField
        {...crew}
        localStart={localStart}
        durationMinutes={criteria.durationMinutes}
        onChange={(nextCrew) => form.setValue('crew', nextCrew, { shouldDirty: true })}
      />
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
