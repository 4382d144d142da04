import type { ReactElement } from 'react';
import { useStatusActions } from '@/hooks/useStatusActions';
import type { Booking } from '@/types/models';
import { isGuestRequest } from '@/utils/isGuestRequest';
import { Button } from '../Button';
import { FieldRow } from '../form/FieldRow';

interface StatusButtonsProps {
  booking: Booking;
  isCompact?: boolean;
}

export function needsStatusDecision({ allowedActions }: Booking): boolean {
  return allowedActions.includes('confirm') || allowedActions.includes('complete');
}

/** The two outcomes of a pending booking, or of one that has ended. */
export function StatusButtons({
  booking,
  isCompact = false,
}: StatusButtonsProps): ReactElement | null {
  const actions = useStatusActions(booking);
  const { activeChange } = actions;
  const mainVariant = isCompact ? 'tonal' : 'primary';
  if (!needsStatusDecision(booking)) return null;

  return booking.status === 'pending' ? (
    <FieldRow>
      <Button
        label={isGuestRequest(booking) ? 'Decline' : 'Cancel'}
        variant="outline"
        isCompact={isCompact}
        isLoading={activeChange === 'cancel'}
        onPress={actions.cancelBooking}
      />
      <Button
        label="Confirm"
        variant={mainVariant}
        isCompact={isCompact}
        isLoading={activeChange === 'confirm'}
        onPress={actions.confirmBooking}
      />
    </FieldRow>
  ) : (
    <FieldRow>
      <Button
        label="No-show"
        variant="outline"
        isCompact={isCompact}
        isLoading={activeChange === 'no-show'}
        onPress={actions.markNoShow}
      />
      <Button
        label="Complete"
        variant={mainVariant}
        isCompact={isCompact}
        isLoading={activeChange === 'complete'}
        onPress={actions.completeBooking}
      />
    </FieldRow>
  );
}
