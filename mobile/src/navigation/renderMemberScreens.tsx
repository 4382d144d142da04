import type { ReactElement } from 'react';
import { renderAvailabilityScreens } from '@/screens/availability/routes';
import { renderBookingScreens } from '@/screens/bookings/routes';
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
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';

/** The screens that need a selected business. */
export function renderMemberScreens(): ReactElement {
  return (
    <>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {renderAvailabilityScreens()}
      {renderBookingScreens()}
      {renderCalendarScreens()}
      {renderConnectionScreens()}
      {renderGuestScreens()}
      {renderInsightsScreens()}
      {renderMessageScreens()}
      {renderPaymentScreens()}
      {renderPhotoScreens()}
      {renderReportScreens()}
      {renderReviewScreens()}
      {renderSettingsScreens()}
      {renderTeamScreens()}
      {renderTripScreens()}
      {renderWebsiteScreens()}
    </>
  );
}
