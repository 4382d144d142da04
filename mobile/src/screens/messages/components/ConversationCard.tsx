import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { SYNC_PILLS } from '@/components/schedule/bookingPills';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useBusiness } from '@/hooks/useAccount';
import { useLocalNow } from '@/hooks/useLocalNow';
import type { Conversation } from '@/services/messageService';
import { useQueuedMessages } from '@/stores/writeQueueStore';
import { joinDetails } from '@/utils/formatText';
import { convertToLocalTime, getDatePart } from '@/utils/localTime';
import { formatInboxTime } from '../formatMessageTime';

export function ConversationCard({ conversation }: { conversation: Conversation }): ReactElement {
  const { id: guestId, guestName, unreadCount } = conversation;
  const navigation = useNavigation();
  const { timeZone } = useBusiness();
  const today = getDatePart(useLocalNow());
  const queuedMessage = useQueuedMessages(guestId).at(-1);

  const sentAt = queuedMessage?.queuedAt ?? conversation.lastMessageAt;
  const time = formatInboxTime(convertToLocalTime(sentAt, timeZone), today);
  const preview = (queuedMessage?.request.body ?? conversation.preview).replace(/\s+/g, ' ');
  const isOutbound = queuedMessage !== undefined || conversation.direction === 'out';
  const failedPill = conversation.deliveryStatus === 'failed' ? SYNC_PILLS.failed : undefined;
  const pill = queuedMessage ? SYNC_PILLS[queuedMessage.status] : failedPill;
  const isUnread = unreadCount > 0;
  const unreadLabel = isUnread && `${unreadCount} unread`;

  return (
    <Card className="">
      <Touchable
        aria-label={joinDetails(guestName, unreadLabel, pill?.label, time, preview)}
        onPress={() => navigation.navigate('Thread', { guestId })}
        className="flex-row items-center gap-3 px-4 py-3"
      >
        <Avatar name={guestName} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <Text variant="row" numberOfLines={1} className="flex-1">
              {guestName}
            </Text>
            <Text variant={isUnread ? 'tag' : 'caption'} color={isUnread ? 'link' : 'textMuted'}>
              {time}
            </Text>
          </View>
          <View className="flex-row items-center gap-1.5">
            {isOutbound && <Icon name="arrow-undo" size={14} />}
            <Text
              variant={isUnread ? 'numeral' : 'body'}
              color={isUnread ? 'text' : 'textMuted'}
              numberOfLines={1}
              className="flex-1"
            >
              {preview}
            </Text>
            {pill && <Pill {...pill} />}
            <CountBadge count={unreadCount} className="bg-primary" />
          </View>
        </View>
      </Touchable>
    </Card>
  );
}
