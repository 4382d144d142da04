import type { ReactElement } from 'react';
import { BookingCard } from '@/components/schedule/BookingCard';
import { Section } from '@/components/Section';
import type { Booking } from '@/types/models';

export function BookingsSection({
  title,
  bookings,
}: {
  title: string;
  bookings: Booking[];
}): ReactElement | null {
  if (bookings.length === 0) return null;
  return (
    <Section title={title}>
      {bookings.map((booking) => (
        <BookingCard key={booking.id} booking={booking} hasDate />
      ))}
    </Section>
  );
}
