import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AuthRoutes } from '@/screens/auth/routes';
import type { AvailabilityRoutes } from '@/screens/availability/routes';
import type { BookingRoutes } from '@/screens/bookings/routes';
import type { CalendarRoutes, CalendarTabParams } from '@/screens/calendar/routes';
import type { ConnectionRoutes } from '@/screens/connections/routes';
import type { GuestRoutes } from '@/screens/guests/routes';
import type { InsightsRoutes } from '@/screens/insights/routes';
import type { MessageRoutes } from '@/screens/messages/routes';
import type { PaymentRoutes } from '@/screens/payments/routes';
import type { PhotoRoutes } from '@/screens/photos/routes';
import type { ReportRoutes, ReportsTabParams } from '@/screens/reports/routes';
import type { ReviewRoutes } from '@/screens/reviews/routes';
import type { SettingsRoutes } from '@/screens/settings/routes';
import type { TeamRoutes } from '@/screens/team/routes';
import type { TripRoutes } from '@/screens/trips/routes';
import type { WebsiteRoutes } from '@/screens/website/routes';

export type TabRoutes = {
  Home: undefined;
  Calendar: CalendarTabParams | undefined;
  Inbox: undefined;
  Reports: ReportsTabParams | undefined;
  More: undefined;
};

type ShellRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  CreateBusiness: undefined;
};

export type RootRoutes = ShellRoutes &
  AuthRoutes &
  AvailabilityRoutes &
  BookingRoutes &
  CalendarRoutes &
  ConnectionRoutes &
  GuestRoutes &
  InsightsRoutes &
  MessageRoutes &
  PaymentRoutes &
  PhotoRoutes &
  ReportRoutes &
  ReviewRoutes &
  SettingsRoutes &
  TeamRoutes &
  TripRoutes &
  WebsiteRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
