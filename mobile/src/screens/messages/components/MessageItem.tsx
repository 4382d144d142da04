import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SYNC_PILLS } from '@/components/schedule/bookingPills';
import { Text } from '@/components/Text';
import { useBusiness } from '@/hooks/useAccount';
import { useLocalNow } from '@/hooks/useLocalNow';
import { useIsOffline } from '@/stores/connectivityStore';
import { joinDetails } from '@/utils/formatText';
import { formatTime } from '@/utils/formatTime';
import { convertToLocalTime, getDatePart } from '@/utils/localTime';
import { formatRelativeDay } from '../formatMessageTime';
import type { ChatMessage } from '../useChatMessages';
import { MessageActions } from './MessageActions';
import { MessageBubble } from './MessageBubble';

interface MessageItemProps {
  message: ChatMessage;
  previousCreatedAt: ChatMessage['createdAt'] | undefined;
}

const STATUS_LABELS = { queued: 'Sending', sent: 'Sent', failed: SYNC_PILLS.failed.label };

function getStatusLabel(message: ChatMessage, isOffline: boolean): string | undefined {
  if (message.direction === 'in') return undefined;
  const isWaitingForSignal = isOffline && message.queuedWrite?.status === 'pending';
  return isWaitingForSignal ? SYNC_PILLS.pending.label : STATUS_LABELS[message.deliveryStatus];
}

/** A bubble with its time and status, under the date if it is the day's first. */
export function MessageItem({ message, previousCreatedAt = 0 }: MessageItemProps): ReactElement {
  const { timeZone } = useBusiness();
  const today = getDatePart(useLocalNow());
  const isOffline = useIsOffline();
  const localTime = convertToLocalTime(Number(message.createdAt), timeZone);
  const previousLocalTime = convertToLocalTime(Number(previousCreatedAt), timeZone);
  const hasFailed = message.deliveryStatus === 'failed';

  return (
    <View className={`gap-1 pb-2.5 ${message.direction === 'in' ? 'items-start' : 'items-end'}`}>
      {getDatePart(localTime) !== getDatePart(previousLocalTime) && (
        <Text variant="caption" color="textMuted" className="self-center py-1.5">
          {formatRelativeDay(localTime, today)}
        </Text>
      )}
      <MessageBubble message={message} />
      <Text
        variant={hasFailed ? 'tag' : 'caption'}
        color={hasFailed ? 'danger' : 'textMuted'}
        className="max-w-full px-1"
      >
        {joinDetails(
          message.senderLabel,
          formatTime(localTime),
          getStatusLabel(message, isOffline),
        )}
      </Text>
      {(hasFailed || (isOffline && message.queuedWrite)) && <MessageActions message={message} />}
    </View>
  );
}
