import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { disableMaintenanceNotice, GiftedChat, type SendProps } from 'react-native-gifted-chat';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import type { ThreadQuery } from '@/services/messageService';
import { setMessageDraft } from '@/stores/messageDraftStore';
import { queueMessage } from '@/stores/writeQueueStore';
import { showError } from '@/utils/feedback';
import type { ThreadContext } from '../useThreadContext';
import { type ChatMessage, useChatMessages } from '../useChatMessages';
import { MessageComposer } from './MessageComposer';
import { MessageItem } from './MessageItem';
import { ThreadPlaceholder } from './ThreadPlaceholder';

disableMaintenanceNotice();

interface ChatProps extends ThreadContext {
  threadQuery: ThreadQuery;
  canWrite: boolean;
}

export function Chat({ guest, booking, threadQuery, canWrite }: ChatProps): ReactElement {
  const insets = useSafeAreaInsets();
  const messages = useChatMessages(guest.id, threadQuery.data);
  const { data: thread, hasNextPage, isFetchingNextPage, fetchNextPage } = threadQuery;

  function sendMessage({ _id: id, text: body }: ChatMessage): void {
    queueMessage({ id, guestId: guest.id, bookingId: booking?.id, body }).catch(showError);
    // Cleared at once, so that a second press cannot queue the text again. Storage writes run in
    // order, so the stored draft outlasts the write of the queue.
    setMessageDraft(guest.id, '');
  }

  return (
    // The composer's background extends under the home bar.
    <View className="flex-1" style={{ marginBottom: -insets.bottom }}>
      <GiftedChat<ChatMessage>
        messages={messages}
        messageIdGenerator={randomUUID}
        onSend={(newMessages) => newMessages.forEach(sendMessage)}
        disableKeyboardProvider
        keyboardAvoidingViewProps={{
          automaticOffset: true,
          keyboardVerticalOffset: -insets.bottom,
        }}
        // MessageItem separates days, in the business time zone instead of the device's.
        isDayAnimationEnabled={false}
        renderDay={() => null}
        renderMessage={({ currentMessage, previousMessage }) => (
          <MessageItem message={currentMessage} previousCreatedAt={previousMessage?.createdAt} />
        )}
        loadEarlierMessagesProps={{
          isAvailable: hasNextPage,
          isLoading: isFetchingNextPage,
          isInfiniteScrollEnabled: true,
          onPress: () => void fetchNextPage(),
        }}
        listProps={{
          role: 'log',
          'aria-label': 'Messages',
          tabIndex: 0,
          contentContainerStyle: { flexGrow: 1, paddingHorizontal: 16, paddingVertical: 8 },
          ListFooterComponentStyle: { flexGrow: 1 },
          // The list is inverted, so its footer is above the earliest message.
          ListFooterComponent: (
            <>
              {(!thread || messages.length === 0) && (
                <ThreadPlaceholder guest={guest} threadQuery={threadQuery} />
              )}
              {hasNextPage && (
                <Button
                  isCompact
                  variant="tonal"
                  label="Load earlier messages"
                  isLoading={isFetchingNextPage}
                  onPress={fetchNextPage}
                />
              )}
            </>
          ),
        }}
        renderInputToolbar={(toolbar: SendProps<ChatMessage>) =>
          canWrite && (
            <MessageComposer
              guest={guest}
              bottomInset={insets.bottom}
              onSendEmail={(text) => toolbar.onSend?.({ text }, false)}
            />
          )
        }
      />
    </View>
  );
}
