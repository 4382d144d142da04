import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { AVAILABILITY_LINKS } from '@/screens/availability/routes';
import { BOOKING_LINKS } from '@/screens/bookings/routes';
import { CONNECTION_LINKS } from '@/screens/connections/routes';
import { GUEST_LINKS } from '@/screens/guests/routes';
import { INSIGHTS_LINKS } from '@/screens/insights/routes';
import { MESSAGE_LINKS } from '@/screens/messages/routes';
import { PAYMENT_LINKS } from '@/screens/payments/routes';
import { PHOTO_LINKS } from '@/screens/photos/routes';
import { REPORT_LINKS } from '@/screens/reports/routes';
import { REVIEW_LINKS } from '@/screens/reviews/routes';
import { SETTINGS_LINKS } from '@/screens/settings/routes';
import { TEAM_LINKS } from '@/screens/team/routes';
import { TRIP_LINKS } from '@/screens/trips/routes';
import { WEBSITE_LINKS } from '@/screens/website/routes';
import { parseDateParam } from './linkParams';
import type { RootRoutes } from './types';

/** Deep links, such as `skiffbook://bookings/<id>`. Back from one leads to the tabs. */
export const LINKING: LinkingOptions<RootRoutes> = {
  prefixes: [createURL('/')],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Calendar: { path: 'calendar', parse: { date: parseDateParam } },
          Inbox: 'inbox',
          Reports: 'reports',
          More: 'more',
        },
      },
      ...AVAILABILITY_LINKS,
      ...BOOKING_LINKS,
      ...CONNECTION_LINKS,
      ...GUEST_LINKS,
      ...INSIGHTS_LINKS,
      ...MESSAGE_LINKS,
      ...PAYMENT_LINKS,
      ...PHOTO_LINKS,
      ...REPORT_LINKS,
      ...REVIEW_LINKS,
      ...SETTINGS_LINKS,
      ...TEAM_LINKS,
      ...TRIP_LINKS,
      ...WEBSITE_LINKS,
    },
  },
};
