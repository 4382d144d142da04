import { formatDate } from '../../common/format/format-time.js';
import type { Email } from '../../mail/email.js';
import { renderEmail } from '../../mail/layout/render-email.js';
import { buildReplyAddress } from '../reply-address.js';
import type { EarlierEmail, OutboundMessage } from './outbound-messages.repository.js';

type MessageContent = Pick<
  OutboundMessage,
  | 'body'
  | 'businessName'
  | 'senderName'
  | 'tripTitle'
  | 'localStart'
  | 'replyToken'
  | 'emailMessageId'
>;

/** Mail clients split a thread when its subject changes, so a reply repeats the guest's subject. */
function buildSubject(message: MessageContent, earlierEmails: EarlierEmail[]): string {
  const { tripTitle, localStart, businessName } = message;
  const defaultSubject = localStart
    ? `Your ${tripTitle} on ${formatDate(localStart)}`
    : `A message from ${businessName}`;
  if (earlierEmails.length === 0) return defaultSubject;

  const subject = earlierEmails.find((email) => email.subject)?.subject ?? defaultSubject;
  return /^re:/i.test(subject) ? subject : `Re: ${subject}`;
}

/** `earlierEmails` is ordered latest first. */
export function buildMessageEmail(
  message: MessageContent & { guestEmail: string },
  earlierEmails: EarlierEmail[],
  inboundMailDomain: string,
): Email {
  const { businessName, senderName } = message;
  const sender = senderName ? `${senderName} of ${businessName}` : businessName;
  return renderEmail(
    message.guestEmail,
    {
      senderName: businessName,
      subject: buildSubject(message, earlierEmails),
      paragraphs: [message.body],
      footnote: `Sent by ${sender}. Reply to this email to answer.`,
    },
    {
      replyTo: buildReplyAddress(message.replyToken, inboundMailDomain),
      messageId: message.emailMessageId,
      inReplyTo: earlierEmails[0]?.emailMessageId,
      references: earlierEmails.map((email) => email.emailMessageId).reverse(),
    },
  );
}
