import type { ReactElement } from 'react';
import { renderAvailabilityScreens } from '@/screens/availability/routes';
import { renderBookingEditorScreens, renderBookingScreens } from '@/screens/bookings/routes';
import { renderCalendarScreens } from '@/screens/calendar/routes';
import { renderConnectionScreens } from '@/screens/connections/routes';
import { renderGuestScreens } from '@/screens/guests/routes';
import { renderInsightsScreens } from '@/screens/insights/routes';
import { renderMessageScreens } from '@/screens/messages/routes';
import { renderPaymentScreens } from '@/screens/payments/routes';
import { renderPhotoScreens } from '@/screens/photos/routes';
import { renderReportScreens } from '@/screens/reports/routes';
import { renderReviewScreens } from '@/screens/reviews/routes';
import { renderSettingsScreens } from '@/screens/settings/routes';
import { renderTeamScreens } from '@/screens/team/routes';
import { renderTripScreens } from '@/screens/trips/routes';
import { renderWebsiteScreens } from '@/screens/website/routes';
import type { Membership } from '@/types/models';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';

/** The screens that need a selected business. A deep link cannot open one that is left out. */
export function renderMemberScreens({ permissions }: Membership): ReactElement {
  return (
    <>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {permissions.includes('editOwnHours') && renderAvailabilityScreens()}
      {renderBookingScreens()}
      {permissions.includes('manageOwnBookings') && renderBookingEditorScreens()}
      {renderCalendarScreens()}
      {renderConnectionScreens()}
      {renderGuestScreens()}
      {permissions.includes('viewInsights') && renderInsightsScreens()}
      {renderMessageScreens()}
      {permissions.includes('managePayments') && renderPaymentScreens()}
      {renderPhotoScreens()}
      {renderReportScreens()}
      {renderReviewScreens()}
      {renderSettingsScreens()}
      {permissions.includes('manageTeam') && renderTeamScreens()}
      {renderTripScreens()}
      {permissions.includes('editWebsite') && renderWebsiteScreens()}
    </>
  );
}
