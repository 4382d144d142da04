import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconWell } from '@/components/IconWell';
import { QueryView } from '@/components/query/QueryView';
import { Text } from '@/components/Text';
import type { ThreadQuery } from '@/services/messageService';
import type { Recipient } from '../useThreadContext';

interface ThreadPlaceholderProps {
  guest: Recipient;
  threadQuery: ThreadQuery;
}

/** The loading, error and empty states of a thread. */
export function ThreadPlaceholder({ guest, threadQuery }: ThreadPlaceholderProps): ReactElement {
  return (
    <View className="grow justify-center py-3">
      <QueryView query={threadQuery} subject="earlier messages" skeletonHeights={[64, 44, 64]}>
        {() => (
          <View className="items-center gap-1 px-6">
            <IconWell icon="chatbubbles-outline" tone="accent" />
            <Text variant="section" className="mt-2">
              No messages yet
            </Text>
            {guest.email ? (
              <Text color="textMuted" className="self-stretch text-center">
                What you write goes to {guest.email}, and replies come back here.
              </Text>
            ) : null}
          </View>
        )}
      </QueryView>
    </View>
  );
}
