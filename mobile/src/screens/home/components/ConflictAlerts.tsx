import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Banner } from '@/components/Banner';
import { LinkButton } from '@/components/LinkButton';
import { useDismissConflictAlert } from '@/services/homeService';
import type { Schemas } from '@/types/models';
import { describeOverlap } from '@/utils/describeConflict';
import { showError } from '@/utils/feedback';
import { formatCount } from '@/utils/formatText';
import { formatShortDate } from '@/utils/formatTime';

type Alert = Schemas['ConflictAlertDto'];

const COLLAPSED_ALERT_COUNT = 2;

function ConflictAlert({ alert }: { alert: Alert }): ReactElement {
  const navigation = useNavigation();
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
      onDismiss={() => dismissAlert.mutate(alert.id, { onError: showError })}
    />
  );
}

/** One block can conflict with a whole team's bookings, so only the first alerts show at once. */
export function ConflictAlerts({ alerts }: { alerts: Alert[] }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownAlerts = isExpanded ? alerts : alerts.slice(0, COLLAPSED_ALERT_COUNT);
  const hiddenCount = alerts.length - shownAlerts.length;
  return (
    <>
      {shownAlerts.map((alert) => (
        <ConflictAlert key={alert.id} alert={alert} />
      ))}
      {hiddenCount > 0 && (
        <LinkButton
          label={`Show ${formatCount(hiddenCount, 'more conflict')}`}
          icon="chevron-down"
          color="danger"
          className="-my-2"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
