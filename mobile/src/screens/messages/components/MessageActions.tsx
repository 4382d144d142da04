import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { QueuedWriteActions } from '@/components/offline/QueuedWriteActions';
import { Text } from '@/components/Text';
import { describeErrorCode } from '@/services/describeError';
import { useRetryMessage } from '@/services/messageService';
import { showError } from '@/utils/feedback';
import type { ChatMessage } from '../useChatMessages';

const DELIVERY_FAILURE = 'The email didn’t go through. Check the guest’s address.';

/** Says why a message is unsent, and offers what the guide can do about it. */
export function MessageActions({ message }: { message: ChatMessage }): ReactElement {
  const { queuedWrite } = message;
  const retryMessage = useRetryMessage(message._id);
  const reason = queuedWrite
    ? queuedWrite.errorCode && describeErrorCode(queuedWrite.errorCode)
    : DELIVERY_FAILURE;

  return (
    <View className="max-w-[80%] items-end gap-2">
      {reason ? (
        <Text variant="caption" color="textMuted" className="px-1 text-right">
          {reason}
        </Text>
      ) : null}
      {queuedWrite ? (
        <View className={queuedWrite.status === 'failed' ? 'w-56' : 'w-28'}>
          <QueuedWriteActions write={queuedWrite} />
        </View>
      ) : (
        <Button
          isCompact
          variant="tonal"
          icon="refresh"
          label="Retry"
          className="min-w-28"
          isLoading={retryMessage.isPending}
          onPress={() => retryMessage.mutate(undefined, { onError: showError })}
        />
      )}
    </View>
  );
}
