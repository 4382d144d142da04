import type { ReactElement } from 'react';
import { useBusiness } from '@/hooks/useAccount';
import { useLeaveBusiness } from '@/services/businessService';
import { requestConfirmation } from '@/stores/confirmationStore';
import { reportOutcome } from '@/utils/feedback';
import { DestructiveRow } from './DestructiveRow';

export function LeaveBusinessRow(): ReactElement {
  const { name } = useBusiness();
  const leaveBusiness = useLeaveBusiness();

  async function requestLeave(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Leave ${name}?`,
      message:
        'You lose access to its bookings and guests, and need a new invite to come back. The owner reassigns your upcoming trips.',
      confirmLabel: 'Leave business',
      cancelLabel: 'Stay on team',
    });
    if (isConfirmed) await reportOutcome(leaveBusiness.mutateAsync(), `You left ${name}`);
  }

  return <DestructiveRow title="Leave business" icon="exit-outline" onPress={requestLeave} />;
}
