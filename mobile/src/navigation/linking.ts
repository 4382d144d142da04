import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { RootRoutes } from './types';

/** Deep links, such as `skiffbook://bookings/<id>`. Back from one leads to the tabs. */
export const LINKING: LinkingOptions<RootRoutes> = {
  prefixes: [createURL('/')],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Calendar: 'calendar', More: 'more' } },
      QuickBook: 'quick-book',
      BookingDetail: 'bookings/:bookingId',
      Trips: 'trips',
      Guests: 'guests',
      GuestDetail: 'guests/:guestId',
    },
  },
};
