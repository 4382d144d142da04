import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconWell } from '@/components/IconWell';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { BookingCard } from '@/components/schedule/BookingCard';
import { Section } from '@/components/Section';
import type { Home } from '@/services/homeService';
import { ConflictAlert } from './ConflictAlert';
import { DecisionSection } from './DecisionSection';
import { HomeFigures } from './HomeFigures';

export function HomeSections({ home }: { home: Home }): ReactElement {
  const navigation = useNavigation();
  const openCalendar = (): void =>
    navigation.navigate('Tabs', {
      screen: 'Calendar',
      params: { view: 'month', date: home.today },
    });
  return (
    <>
      <HomeFigures home={home} />
      {home.conflictAlerts.map((alert) => (
        <ConflictAlert key={alert.id} alert={alert} />
      ))}
      <Section title="Today" action={{ label: 'Calendar', onPress: openCalendar }}>
        {home.todayBookings.map((booking) => (
          <BookingCard key={booking.id} booking={booking} />
        ))}
        {home.todayBookings.length === 0 && (
          <ListCard>
            <ListRow
              title="No trips today"
              subtitle="A good day to scout new water"
              leading={<IconWell icon="sunny-outline" tone="warning" />}
            />
          </ListCard>
        )}
      </Section>
      <DecisionSection title="Needs your answer" bookings={home.pendingBookings} />
      <DecisionSection title="Ready to wrap up" bookings={home.finishedBookings} />
      {home.nextBookings.length > 0 && (
        <Section title="Coming up">
          {home.nextBookings.map((booking) => (
            <BookingCard key={booking.id} booking={booking} hasDate />
          ))}
        </Section>
      )}
    </>
  );
}
