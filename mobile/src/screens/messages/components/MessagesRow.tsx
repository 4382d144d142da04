import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconWell } from '@/components/IconWell';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { type ThreadQuery, useThread } from '@/services/messageService';
import type { Booking } from '@/types/models';
import { getFirstName } from '@/utils/formatText';
import { type ChatMessage, useChatMessages } from '../useChatMessages';

const PREVIEW_COUNT = 2;

function formatPreview(message: ChatMessage, guestName: string): string {
  const author = message.direction === 'in' ? getFirstName(guestName) : message.senderLabel;
  const text = message.text || message.attachmentNames.join(', ');
  return `${author ?? 'You'}: ${text.replace(/\s+/g, ' ')}`;
}

function describeEmptyThread({ data, error }: ThreadQuery, guestName: string): string {
  if (data) return `Write to ${getFirstName(guestName)}`;
  return error ? 'Couldn’t load the latest messages' : 'Loading…';
}

/** The guest's latest messages on Booking Detail. It opens their thread. */
export function MessagesRow({ booking }: { booking: Booking }): ReactElement {
  const { id: bookingId, guestId, guestName } = booking;
  const navigation = useNavigation();
  const threadQuery = useThread(guestId);
  const previews = useChatMessages(guestId, threadQuery.data)
    .slice(0, PREVIEW_COUNT)
    .reverse()
    .map((message) => formatPreview(message, guestName));
  const lines = previews.length > 0 ? previews : [describeEmptyThread(threadQuery, guestName)];

  return (
    <Touchable
      onPress={() => navigation.navigate('Thread', { guestId, bookingId }, { pop: true })}
      className="flex-row items-center gap-3 py-2.5"
    >
      <IconWell icon="chatbubbles-outline" tone="accent" />
      <View className="flex-1">
        <Text variant="row">Messages</Text>
        {lines.map((line, index) => (
          <Text key={index} variant="caption" color="textMuted" numberOfLines={1}>
            {line}
          </Text>
        ))}
      </View>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}
