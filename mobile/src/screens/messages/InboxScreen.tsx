import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { SearchBox } from '@/components/form/SearchBox';
import { IconButton } from '@/components/IconButton';
import { EmptyState } from '@/components/query/EmptyState';
import { Notice } from '@/components/query/Notice';
import { PagedList } from '@/components/query/PagedList';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { useInbox } from '@/services/messageService';
import { ConversationCard } from './components/ConversationCard';

export function InboxScreen(): ReactElement {
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const inboxQuery = useInbox(search);
  const hasNoMessages = !search && !inboxQuery.isPlaceholderData && inboxQuery.data?.length === 0;
  const openNewMessage = (): void => navigation.navigate('NewMessage');
  const empty = search ? (
    <Notice
      icon="search-outline"
      title="No matches"
      message={`No guest or message matches “${search}”.`}
    />
  ) : (
    <EmptyState
      scene="dusk"
      title="No messages yet"
      message="Write to a guest and they get it by email. Their replies come back here."
      action={{ label: 'Message a guest', icon: 'create-outline', onPress: openNewMessage }}
    />
  );
  return (
    <Screen
      header={
        <ScreenHeader kind="tab" title="Inbox">
          <IconButton icon="create-outline" label="New message" onPress={openNewMessage} />
        </ScreenHeader>
      }
    >
      {!hasNoMessages && (
        <View className="px-4 pb-3">
          <SearchBox label="Search messages" onSearch={setSearch} />
        </View>
      )}
      <PagedList
        query={inboxQuery}
        subject="your messages"
        skeletonHeights={[70, 70, 70, 70, 70, 70]}
        empty={empty}
        renderItem={(conversation) => <ConversationCard conversation={conversation} />}
      />
    </Screen>
  );
}
