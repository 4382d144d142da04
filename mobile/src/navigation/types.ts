import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AuthRoutes } from '@/screens/auth/routes';
import type { BookingRoutes } from '@/screens/bookings/routes';
import type { CalendarRoutes, CalendarTabParams } from '@/screens/calendar/routes';
import type { GuestRoutes } from '@/screens/guests/routes';
import type { TripRoutes } from '@/screens/trips/routes';

export type TabRoutes = {
  Home: undefined;
  Calendar: CalendarTabParams | undefined;
  More: undefined;
};

type ShellRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  CreateBusiness: undefined;
};

export type RootRoutes = ShellRoutes &
  AuthRoutes &
  BookingRoutes &
  CalendarRoutes &
  GuestRoutes &
  TripRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
