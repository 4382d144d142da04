import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useQuickBookAction } from '@/hooks/useQuickBookAction';
import { useGuests } from '@/services/guestService';
import { Card } from '../Card';
import { SearchBox } from '../form/SearchBox';
import { EmptyState } from '../query/EmptyState';
import { Notice } from '../query/Notice';
import { PagedList } from '../query/PagedList';
import { GuestRow } from './GuestRow';

/** Every guest that the member may see, with a search box. */
export function GuestList({ onSelect }: { onSelect: (guestId: string) => void }): ReactElement {
  const [search, setSearch] = useState('');
  const guestsQuery = useGuests(search);
  const quickBookAction = useQuickBookAction();
  const empty = search ? (
    <Notice
      icon="search-outline"
      title="No matches"
      message={`No guest’s name, phone or email has “${search}”.`}
    />
  ) : (
    <EmptyState
      scene="river"
      title="No guests yet"
      message="Everyone you book is kept here, with their contact details and past trips."
      action={quickBookAction}
    />
  );
  return (
    <>
      <View className="px-4 pb-3">
        <SearchBox label="Search guests" onSearch={setSearch} />
      </View>
      <PagedList
        query={guestsQuery}
        subject="your guests"
        empty={empty}
        renderItem={(guest) => (
          <Card className="px-4 py-0.5">
            <GuestRow guest={guest} onPress={() => onSelect(guest.id)} />
          </Card>
        )}
      />
    </>
  );
}
