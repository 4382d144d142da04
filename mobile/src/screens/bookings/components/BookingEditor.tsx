import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { ScheduleCard } from '@/components/schedule/ScheduleCard';
import { useUpdateBooking } from '@/services/bookingService';
import type { BookingDetail, PartyPrice, Trip } from '@/types/models';
import { showSuccess } from '@/utils/feedback';
import { createTextSchema } from '@/utils/fieldSchemas';
import { formatDateTime } from '@/utils/formatTime';
import { countMinutes } from '@/utils/localTime';
import { listAssigneeIds } from '@/utils/scheduleItems';
import { localStartSchema } from '../fields/fieldRules';
import { PartySizeField } from '../fields/PartySizeField';
import { SlotField } from '../fields/SlotField';
import { TripField } from '../fields/TripField';
import { getDurationMinutes, type SlotCriteria } from '../slots';
import { useBookingConflict } from '../useBookingConflict';
import { ConflictSheet } from './ConflictSheet';
import { PriceSummary } from './PriceSummary';

const fieldsSchema = z.object({
  tripId: z.string(),
  localStart: localStartSchema,
  partySize: z.number(),
  notes: createTextSchema(5000),
});

/** A booking keeps its own prices and duration until its trip is changed. */
function getTerms(
  booking: BookingDetail,
  trips: Trip[],
  tripId: string,
): { prices: PartyPrice[]; criteria: SlotCriteria } {
  const trip = trips.find(({ id }) => id === tripId);
  const newTrip = tripId === booking.tripId ? undefined : trip;
  return {
    prices: (newTrip ?? booking).pricesByPartySize,
    criteria: {
      departureTimes: trip?.departureTimes ?? [],
      durationMinutes: newTrip ? getDurationMinutes(newTrip) : countMinutes(booking),
      userIds: listAssigneeIds(booking),
      excludedBookingId: booking.id,
    },
  };
}

interface BookingEditorProps {
  title: string;
  booking: BookingDetail;
  trips: Trip[];
  /** Shows only the date and time. */
  isReschedule: boolean;
}

export function BookingEditor({
  title,
  booking,
  trips,
  isReschedule,
}: BookingEditorProps): ReactElement {
  const navigation = useNavigation();
  const updateBooking = useUpdateBooking(booking.id);
  const { refusedSlot, catchConflict, clearConflict } = useBookingConflict();
  const form = useZodForm({
    schema: fieldsSchema.refine(
      (values) => values.partySize <= getTerms(booking, trips, values.tripId).prices.length,
      { path: ['partySize'] },
    ),
    defaultValues: {
      tripId: booking.tripId,
      localStart: booking.localStart,
      partySize: booking.partySize,
      notes: booking.notes ?? '',
    },
    onSubmit: (values) =>
      catchConflict(values.localStart, async () => {
        await updateBooking.mutateAsync(isReschedule ? { localStart: values.localStart } : values);
        showSuccess(
          isReschedule ? `Moved to ${formatDateTime(values.localStart)}` : 'Booking saved',
        );
        navigation.goBack();
      }),
    fieldsByErrorCode: { SKIPPED_LOCAL_TIME: 'localStart' },
  });
  const { control } = form;
  const [tripId, partySize] = useWatch({ control, name: ['tripId', 'partySize'] });
  const { prices, criteria } = getTerms(booking, trips, tripId);

  return (
    <FormScreen
      form={form}
      title={title}
      submitLabel={isReschedule ? 'Move booking' : 'Save booking'}
      summary={!isReschedule && <PriceSummary price={prices[partySize - 1]} />}
    >
      {isReschedule ? (
        <ScheduleCard
          kind="booking"
          tripId={booking.tripId}
          timeText={`Currently ${formatDateTime(booking.localStart)}`}
          title={booking.guestName}
          subtitle={booking.tripTitle}
        />
      ) : (
        <TripField control={control} name="tripId" trips={trips} />
      )}
      <SlotField control={control} name="localStart" criteria={criteria} />
      {!isReschedule && (
        <>
          <PartySizeField control={control} name="partySize" prices={prices} />
          <TextField control={control} name="notes" label="Private notes" multiline />
        </>
      )}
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
