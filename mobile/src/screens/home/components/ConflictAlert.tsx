import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { usePermission } from '@/hooks/useAccount';
import { useDismissConflictAlert } from '@/services/homeService';
import type { Schemas } from '@/types/models';
import { describeOverlap } from '@/utils/describeConflict';
import { showError } from '@/utils/feedback';
import { formatShortDate } from '@/utils/formatTime';

export function ConflictAlert({ alert }: { alert: Schemas['ConflictAlertDto'] }): ReactElement {
  const navigation = useNavigation();
  const canDismiss = usePermission('manageOwnBookings');
  const dismissAlert = useDismissConflictAlert();
  return (
    <Banner
      tone="danger"
      title={`Conflict on ${formatShortDate(alert.localStart)}`}
      message={describeOverlap(alert.guestName, alert.conflict)}
      action={{
        label: 'Review',
        onPress: () => navigation.navigate('BookingDetail', { bookingId: alert.bookingId }),
      }}
      onDismiss={
        canDismiss ? (): void => dismissAlert.mutate(alert.id, { onError: showError }) : undefined
      }
    />
  );
}
