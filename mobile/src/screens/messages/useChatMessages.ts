import type { IMessage } from 'react-native-gifted-chat';
import { useMembership } from '@/hooks/useAccount';
import type { Message, Thread } from '@/services/messageService';
import { type QueuedWriteOfKind, useQueuedMessages } from '@/stores/writeQueueStore';
import { getFirstName } from '@/utils/formatText';

/** A stored or queued message, in the shape that gifted-chat lists. */
export interface ChatMessage
  extends
    IMessage,
    Pick<Message, 'guestId' | 'direction' | 'deliveryStatus' | 'fullText' | 'attachmentNames'> {
  _id: string;
  /** Names an author who is neither the signed-in member nor the guest. */
  senderLabel: string | null;
  /** Present while the message exists only on this device. */
  queuedWrite?: QueuedWriteOfKind<'message'>;
}

function getSenderLabel(message: Message, { guest }: Thread, userId: string): string | null {
  const { direction, senderEmail, senderName, senderUserId } = message;
  if (direction === 'in') return senderEmail === guest.email ? null : senderEmail;
  return senderName && senderUserId !== userId ? getFirstName(senderName) : null;
}

function convertStoredMessage(message: Message, senderLabel: string | null): ChatMessage {
  return {
    ...message,
    _id: message.id,
    text: message.body,
    createdAt: Date.parse(message.sentAt),
    user: { _id: message.direction },
    senderLabel,
  };
}

function convertQueuedWrite(write: QueuedWriteOfKind<'message'>): ChatMessage {
  return {
    _id: write.id,
    text: write.request.body,
    createdAt: Date.parse(write.queuedAt),
    user: { _id: 'out' },
    guestId: write.request.guestId,
    direction: 'out',
    deliveryStatus: write.status === 'failed' ? 'failed' : 'queued',
    fullText: null,
    attachmentNames: [],
    senderLabel: null,
    queuedWrite: write,
  };
}

/** The thread's messages and those still queued on this device, latest first. */
export function useChatMessages(guestId: string, thread: Thread | undefined): ChatMessage[] {
  const { userId } = useMembership();
  const storedMessages =
    thread?.items.map((item) => convertStoredMessage(item, getSenderLabel(item, thread, userId))) ??
    [];
  const queuedMessages = useQueuedMessages(guestId)
    .filter((write) => !storedMessages.some(({ _id }) => _id === write.id))
    .map(convertQueuedWrite)
    .reverse();
  return [...queuedMessages, ...storedMessages];
}
