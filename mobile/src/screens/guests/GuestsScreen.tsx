import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { SearchBox } from '@/components/form/SearchBox';
import { GuestRow } from '@/components/guest/GuestRow';
import { EmptyState } from '@/components/query/EmptyState';
import { Notice } from '@/components/query/Notice';
import { PagedList } from '@/components/query/PagedList';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { useQuickBookAction } from '@/hooks/useQuickBookAction';
import type { ScreenProps } from '@/navigation/types';
import { useGuests } from '@/services/guestService';

export function GuestsScreen({ navigation }: ScreenProps<'Guests'>): ReactElement {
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
    <Screen header={<ScreenHeader title="Guests" />}>
      <View className="px-4 pb-3">
        <SearchBox label="Search guests" onSearch={setSearch} />
      </View>
      <PagedList
        query={guestsQuery}
        subject="your guests"
        empty={empty}
        renderItem={(guest) => (
          <Card className="px-4 py-0.5">
            <GuestRow
              guest={guest}
              onPress={() => navigation.navigate('GuestDetail', { guestId: guest.id })}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
