import type { ReactElement } from 'react';
import { OfflineBanner } from '@/components/offline/OfflineBanner';
import { FailedUploadsBanner } from '@/components/photo/FailedUploadsBanner';
import { NoTripsState } from '@/components/trip/NoTripsState';
import { useLocalNow } from '@/hooks/useLocalNow';
import { SyncWarning } from '@/screens/connections/components/SyncWarning';
import { ReceivedInvites } from '@/screens/team/received/ReceivedInvites';
import type { Home } from '@/services/homeService';
import { getDatePart } from '@/utils/localTime';
import { groupBookings } from '../groupBookings';
import { BookingsSection } from './BookingsSection';
import { ConflictAlerts } from './ConflictAlerts';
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
        <SetupSection title="Then get ready for guests" hasHours={home.hasHours} />
      </>
    );
  }
  const { requests, unpaidBookings, laterBookings } = groupBookings(home, today);
  const hasUpcomingBookings =
    home.todayBookings.length + home.nextBookings.length + home.pendingCount > 0;
  return (
    <>
      <HomeFigures home={home} />
      <OfflineBanner />
      <ReceivedInvites />
      <SyncWarning isAlert />
      <FailedUploadsBanner />
      <ConflictAlerts alerts={home.conflictAlerts} />
      <QueueSection title="Couldn’t be sent" status="failed" />
      <TodaySection home={home} today={today} />
      <QueueSection title="Waiting to send" status="pending" />
      <DecisionSection title="Needs your answer" bookings={requests} />
      <BookingsSection title="Check for a refund" bookings={home.refundDueBookings} />
      <BookingsSection title="Needs a new guide or mate" bookings={home.unstaffedBookings} />
      <BookingsSection title="Deposit overdue" bookings={home.overdueDepositBookings} />
      <DecisionSection title="Ready to wrap up" bookings={home.finishedBookings} />
      <DecisionSection title="Waiting for payment" bookings={unpaidBookings} />
      <BookingsSection title="Coming up" bookings={laterBookings} />
      {!(home.hasHours && hasUpcomingBookings) && (
        <SetupSection title="Get ready for guests" hasHours={home.hasHours} />
      )}
    </>
  );
}
