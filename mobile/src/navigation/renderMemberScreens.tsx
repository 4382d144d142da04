import type { ReactElement } from 'react';
import { renderBookingScreens } from '@/screens/bookings/routes';
import { renderCalendarScreens } from '@/screens/calendar/routes';
import { renderGuestScreens } from '@/screens/guests/routes';
import { renderTripScreens } from '@/screens/trips/routes';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';

/** The screens that need a selected business. */
export function renderMemberScreens(): ReactElement {
  return (
    <>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {renderBookingScreens()}
      {renderCalendarScreens()}
      {renderGuestScreens()}
      {renderTripScreens()}
    </>
  );
}
