import type { ReactElement } from 'react';
import { OfflineBanner } from '@/components/offline/OfflineBanner';
import { NoTripsState } from '@/components/trip/NoTripsState';
import { useLocalNow } from '@/hooks/useLocalNow';
import { SyncWarning } from '@/screens/connections/components/SyncWarning';
import { ReceivedInvites } from '@/screens/team/received/ReceivedInvites';
import type { Home } from '@/services/homeService';
import { getDatePart } from '@/utils/localTime';
import { BookingsSection } from './BookingsSection';
import { ConflictAlert } from './ConflictAlert';
import { DecisionSection } from './DecisionSection';
import { HomeFigures } from './HomeFigures';
import { QueueSection } from './QueueSection';
import { SetupSection } from './SetupSection';
import { TodaySection } from './TodaySection';

export function HomeSections({ home }: { home: Home }): ReactElement {
  const today = getDatePart(useLocalNow());
  if (!home.hasTrips) {
    return (
      <>
        <NoTripsState />
        <OfflineBanner />
        <ReceivedInvites />
        <SetupSection title="Then get ready for guests" />
      </>
    );
  }
  return (
    <>
      <HomeFigures home={home} />
      <OfflineBanner />
      <ReceivedInvites />
      <SyncWarning isAlert />
      {home.conflictAlerts.map((alert) => (
        <ConflictAlert key={alert.id} alert={alert} />
      ))}
      <QueueSection title="Couldn’t be sent" status="failed" />
      <TodaySection home={home} today={today} />
      <QueueSection title="Waiting to send" status="pending" />
      <DecisionSection title="Needs your answer" bookings={home.pendingBookings} />
      <BookingsSection title="Needs a new guide or mate" bookings={home.unstaffedBookings} />
      <BookingsSection title="Deposit overdue" bookings={home.overdueDepositBookings} />
      <DecisionSection title="Ready to wrap up" bookings={home.finishedBookings} />
      <BookingsSection
        title="Coming up"
        bookings={home.nextBookings.filter((booking) => getDatePart(booking.localStart) > today)}
      />
      {!home.hasHours && <SetupSection title="Get ready for guests" />}
    </>
  );
}
