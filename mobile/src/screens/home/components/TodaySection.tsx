import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconWell } from '@/components/IconWell';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { BookingCard } from '@/components/schedule/BookingCard';
import { Section } from '@/components/Section';
import { useSchedule } from '@/services/calendarService';
import type { Home } from '@/services/homeService';
import { listItemsOnDate } from '@/utils/scheduleItems';

/** Prefers the calendar, which has queued bookings and stays right after midnight without a signal. */
export function TodaySection({ home, today }: { home: Home; today: string }): ReactElement | null {
  const navigation = useNavigation();
  const { data: items } = useSchedule(today, today);
  if (!items && home.today !== today) return null;

  const bookings = items
    ? listItemsOnDate(items, today).flatMap((item) => (item.kind === 'booking' ? item.booking : []))
    : home.todayBookings;
  const openCalendar = (): void =>
    navigation.navigate('Tabs', { screen: 'Calendar', params: { view: 'month', date: today } });
  return (
    <Section title="Today" action={{ label: 'Calendar', onPress: openCalendar }}>
      {bookings.map((booking) => (
        <BookingCard key={booking.id} booking={booking} />
      ))}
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
