import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconWell } from '@/components/IconWell';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { BookingCard } from '@/components/schedule/BookingCard';
import { Section } from '@/components/Section';
import { useMembership } from '@/hooks/useAccount';
import { useSchedule } from '@/services/calendarService';
import type { Home } from '@/services/homeService';
import { formatCount } from '@/utils/formatText';
import { listItemsOnDate } from '@/utils/scheduleItems';
import { selectTodayBookings } from '../selectTodayBookings';

/** Prefers the calendar, which has queued bookings and stays right after midnight without a signal. */
export function TodaySection({ home, today }: { home: Home; today: string }): ReactElement | null {
  const navigation = useNavigation();
  const { userId } = useMembership();
  const { data: items } = useSchedule(today, today);
  if (!items && home.today !== today) return null;

  const bookings = items
    ? listItemsOnDate(items, today).flatMap((item) => (item.kind === 'booking' ? item.booking : []))
    : home.todayBookings;
  const shownBookings = selectTodayBookings(bookings, userId);
  const hiddenCount = bookings.length - shownBookings.length;
  const openCalendar = (): void =>
    navigation.navigate('Tabs', { screen: 'Calendar', params: { view: 'month', date: today } });
  return (
    <Section title="Today" action={{ label: 'Calendar', onPress: openCalendar }}>
      {shownBookings.map((booking) => (
        <BookingCard key={booking.id} booking={booking} />
      ))}
      {hiddenCount > 0 && (
        <ListCard>
          <ListRow
            title={formatCount(hiddenCount, 'more trip')}
            subtitle="With the rest of your team"
            leading={<IconWell icon="people-outline" tone="accent" />}
            onPress={openCalendar}
          />
        </ListCard>
      )}
      {bookings.length === 0 && (
        <ListCard>
          <ListRow
            title="No trips today"
            subtitle="A good day to scout new water"
            leading={<IconWell icon="sunny-outline" tone="warning" />}
          />
        </ListCard>
      )}
    </Section>
  );
}
