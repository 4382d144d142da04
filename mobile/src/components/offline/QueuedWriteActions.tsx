import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { usePermission } from '@/hooks/useAccount';
import { requestConfirmation } from '@/stores/confirmationStore';
import { discardWrite, type QueuedWrite, retryWrite } from '@/stores/writeQueueStore';
import { Button } from '../Button';
import { FieldRow } from '../form/FieldRow';

interface QueuedWriteActionsProps {
  write: QueuedWrite;
  onDiscard?: () => void;
}

/** Discard, and for a failed write the way to send it again. */
export function QueuedWriteActions({ write, onDiscard }: QueuedWriteActionsProps): ReactElement {
  const navigation = useNavigation();
  const canBook = usePermission('manageOwnBookings');
  const isFailed = write.status === 'failed';

  async function requestDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Discard this ${write.kind}?`,
      message: `It’s deleted from this phone and won’t be sent${write.kind === 'booking' ? ', along with its unsent payments and messages' : ''}.`,
      confirmLabel: `Discard ${write.kind}`,
      cancelLabel: `Keep ${write.kind}`,
    });
    if (!isConfirmed) return;
    onDiscard?.();
    await discardWrite(write.id);
  }

  return (
    <FieldRow>
      <Button
        isCompact
        variant="outline"
        label="Discard"
        accessibilityLabel={`Discard ${write.kind}`}
        onPress={requestDiscard}
      />
      {isFailed && write.kind === 'booking' && canBook && (
        <Button
          isCompact
          label={write.errorCode === 'BOOKING_CONFLICT' ? 'Reschedule' : 'Review'}
          onPress={() => navigation.navigate('QuickBook', { failedBookingId: write.id })}
        />
      )}
      {isFailed && write.kind !== 'booking' && (
        <Button isCompact label="Retry" onPress={() => retryWrite(write.id)} />
      )}
    </FieldRow>
  );
}
