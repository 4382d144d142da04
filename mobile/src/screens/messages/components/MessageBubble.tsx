import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { type LinkMatcher, LinkParser } from 'react-native-gifted-chat';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { openLink } from '@/utils/contactLinks';
import type { ChatMessage } from '../useChatMessages';

// The default matchers also link prices, times and sentences that lack a space after a full stop.
const LINK_MATCHERS: LinkMatcher[] = [{ type: 'url', pattern: /https?:\/\/\S*[^\s.,!?)>]/g }];

const BUBBLE_CLASS_NAMES = {
  in: 'rounded-bl border border-border bg-surface',
  out: 'rounded-br bg-primary',
};

function AttachmentNote({ names }: { names: string[] }): ReactElement {
  return (
    <View className="my-1 flex-row items-center gap-2 rounded-control bg-surfaceMuted px-2.5 py-2">
      <Icon name="attach" />
      <View className="shrink">
        <Text variant="label">{names.join(', ')}</Text>
        <Text variant="caption" color="textMuted">
          Attachments aren’t kept here
        </Text>
      </View>
    </View>
  );
}

export function MessageBubble({ message }: { message: ChatMessage }): ReactElement {
  const { direction, fullText, attachmentNames } = message;
  const [isExpanded, setIsExpanded] = useState(false);
  const text = isExpanded ? fullText : message.text;

  return (
    <View className={`max-w-[80%] rounded-[18px] px-3.5 py-2.5 ${BUBBLE_CLASS_NAMES[direction]}`}>
      {text ? (
        <Text selectable variant="input" color={direction === 'in' ? 'text' : 'onPrimary'}>
          <LinkParser
            text={text}
            matchers={LINK_MATCHERS}
            email={false}
            phone={false}
            stripPrefix={false}
            linkStyle={{ textDecorationLine: 'underline' }}
            onPress={openLink}
          />
        </Text>
      ) : null}
      {attachmentNames.length > 0 && <AttachmentNote names={attachmentNames} />}
      {fullText ? (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          className="-mb-2.5 -mt-1.5 min-h-11 flex-row items-center gap-1"
        >
          <Text variant="caption" color="textMuted">
            {isExpanded ? 'Hide full email' : 'Show full email'}
          </Text>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} />
        </Touchable>
      ) : null}
    </View>
  );
}
