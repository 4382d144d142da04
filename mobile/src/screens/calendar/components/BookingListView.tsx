import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { FilterChips } from '@/components/FilterChips';
import { SearchBox } from '@/components/form/SearchBox';
import { EmptyState } from '@/components/query/EmptyState';
import { Notice } from '@/components/query/Notice';
import { PagedList } from '@/components/query/PagedList';
import { BookingCard } from '@/components/schedule/BookingCard';
import { STATUS_PILLS } from '@/components/schedule/bookingPills';
import type { ListFilter } from '../routes';
import { useBookingList } from '../useBookingList';

const STATUSES = ['pending', 'confirmed', 'completed', 'cancelled', 'no_show'] as const;

const FILTER_OPTIONS: { value: ListFilter; label: string }[] = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'all', label: 'All' },
  ...STATUSES.map((value) => ({ value, label: STATUS_PILLS[value].label })),
];

interface BookingListViewProps {
  filter: ListFilter;
  userId: string | undefined;
  onChangeFilter: (filter: ListFilter) => void;
}

export function BookingListView({
  filter,
  userId,
  onChangeFilter,
}: BookingListViewProps): ReactElement {
  const [search, setSearch] = useState('');
  const bookingsQuery = useBookingList({
    search,
    status: filter === 'all' ? undefined : filter,
    assigneeUserId: userId,
  });
  const isUnfiltered = search === '' && !userId && (filter === 'all' || filter === 'upcoming');

  const empty = isUnfiltered ? (
    <EmptyState
      scene="offshore"
      title={filter === 'all' ? 'No bookings yet' : 'Nothing coming up'}
      message="Trips booked by phone, by email or on your website are listed here."
    />
  ) : (
    <Notice
      icon="search-outline"
      title="No matches"
      message="No booking fits this search and filter."
    >
      {filter !== 'all' && (
        <Button
          label="Look in all bookings"
          variant="tonal"
          onPress={() => onChangeFilter('all')}
        />
      )}
    </Notice>
  );
  return (
    <>
      <View className="gap-2.5 px-4 pb-3">
        <SearchBox label="Search guest, phone or trip" onSearch={setSearch} />
        <FilterChips
          label="Status"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={onChangeFilter}
        />
      </View>
      <PagedList
        hasFloatingButton
        query={bookingsQuery}
        subject="your bookings"
        empty={empty}
        renderItem={(booking) => <BookingCard booking={booking} hasDate />}
      />
    </>
  );
}
