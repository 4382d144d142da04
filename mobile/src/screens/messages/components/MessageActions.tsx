import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { FieldRow } from '@/components/form/FieldRow';
import { QueuedWriteActions } from '@/components/offline/QueuedWriteActions';
import { Text } from '@/components/Text';
import { describeErrorCode } from '@/services/describeError';
import { useRetryMessage } from '@/services/messageService';
import { showError } from '@/utils/feedback';
import type { ChatMessage } from '../useChatMessages';

const DELIVERY_FAILURE = 'Check the guest’s email address.';

/** Says why a message is unsent, and offers what the guide can do about it. */
export function MessageActions({ message }: { message: ChatMessage }): ReactElement {
  const { guestId, queuedWrite } = message;
  const navigation = useNavigation();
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
      <View className={reason ? 'w-56' : 'w-28'}>
        {queuedWrite ? (
          <QueuedWriteActions write={queuedWrite} />
        ) : (
          <FieldRow>
            <Button
              isCompact
              variant="outline"
              label="View guest"
              onPress={() => navigation.navigate('GuestDetail', { guestId }, { pop: true })}
            />
            <Button
              isCompact
              label="Retry"
              isLoading={retryMessage.isPending}
              onPress={() => retryMessage.mutate(undefined, { onError: showError })}
            />
          </FieldRow>
        )}
      </View>
    </View>
  );
}
