import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { type ReactElement, useState } from 'react';
import { useAdapters } from '@/adapters/Adapters';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { readConflicts, useUpdateBooking } from '@/services/bookingService';
import { describeError } from '@/services/describeError';
import type { Member } from '@/services/memberService';
import { sendAssignmentPush } from '@/services/sendAssignmentPush';
import type { Booking } from '@/types/models';
import { showSuccess } from '@/utils/feedback';
import { formatDateTime } from '@/utils/formatTime';
import { type Crew, findMember, isValidCrew } from './crew';
import { CrewPicker } from './CrewPicker';

interface AssignSheetProps {
  booking: Booking;
  members: Member[];
  onClose: () => void;
}

function describeAssignError(error: Error, members: Member[]): string {
  const busyMember = findMember(members, readConflicts(error)?.[0]?.userId ?? null);
  return busyMember
    ? `${busyMember.displayName} isn’t free then. Choose someone else.`
    : describeError(error);
}

export function AssignSheet({ booking, members, onClose }: AssignSheetProps): ReactElement {
  const { id: bookingId, assignedUserId, mateUserId, localStart } = booking;
  const { push } = useAdapters();
  const updateBooking = useUpdateBooking(bookingId);
  const [crew, setCrew] = useState<Crew>({ assignedUserId, mateUserId });
  const isDirty = crew.assignedUserId !== assignedUserId || crew.mateUserId !== mateUserId;
  const durationMinutes = differenceInMinutes(booking.end, booking.start);

  function saveCrew(): void {
    updateBooking.mutate(crew, {
      onSuccess: (savedBooking) => {
        sendAssignmentPush(push, savedBooking, booking);
        onClose();
        showSuccess('Crew saved');
      },
    });
  }

  return (
    <Sheet
      title="Assign crew"
      subtitle={formatDateTime(localStart)}
      isDirty={isDirty}
      onClose={onClose}
    >
      <CrewPicker
        members={members}
        crew={crew}
        time={{ bookingId, localStart, durationMinutes }}
        onChange={setCrew}
      />
      {updateBooking.error && updateBooking.variables === crew && (
        <Banner tone="danger" title={describeAssignError(updateBooking.error, members)} />
      )}
      <Button
        label="Save crew"
        isDisabled={!isValidCrew(members, crew)}
        isLoading={updateBooking.isPending}
        onPress={saveCrew}
      />
    </Sheet>
  );
}
