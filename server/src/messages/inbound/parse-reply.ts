import EmailReplyParser from 'email-reply-parser';
import { type ParsedMail, simpleParser } from 'mailparser';
import type { NewMessage } from '../messages.repository.js';
import { convertHtmlToText } from './convert-html-to-text.js';
import { runWithTimeout } from './run-with-timeout.js';

const MAX_BODY_LENGTH = 5000;
const MAX_TEXT_LENGTH = 20_000;
const MAX_HEADER_LENGTH = 500;
const MAX_ATTACHMENT_COUNT = 20;
// The HTML parser and the reply parser both take polynomial time on some inputs.
const PARSE_TIMEOUT_MS = 1000;

const AUTO_REPLY_HEADERS = [
  /^auto-submitted:\s*auto/i,
  /^(x-)?precedence:\s*(auto_reply|bulk|junk)/i,
  /^x-auto(reply|respond):/i,
  /^content-type:\s*multipart\/report/i,
];

export type Reply = Pick<
  NewMessage,
  'body' | 'fullText' | 'subject' | 'senderEmail' | 'emailMessageId' | 'attachmentNames'
>;

/** Returns text that PostgreSQL can store, with an ellipsis where it was truncated. */
function normalizeText(text: string, maxLength: number): string {
  const truncatedText = text.length > maxLength ? `${text.slice(0, maxLength)}…` : text;
  return truncatedText
    .toWellFormed()
    .replace(/[\0\uFEFF\uFFFC]/g, '')
    .replaceAll('\u00A0', ' ')
    .split(/\r\n?|\n/)
    .map((line) => line.trimEnd())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

function normalizeHeader(value: unknown): string | undefined {
  return (typeof value === 'string' && normalizeText(value, MAX_HEADER_LENGTH)) || undefined;
}

function isAutoReply({ headerLines }: ParsedMail): boolean {
  return headerLines.some(({ line }) => AUTO_REPLY_HEADERS.some((pattern) => pattern.test(line)));
}

/** The HTML part is preferred, because mail clients hard-wrap the lines of the text part. */
function readText({ html, text }: ParsedMail): string {
  const htmlText = html ? runWithTimeout(() => convertHtmlToText(html), PARSE_TIMEOUT_MS) : '';
  if (htmlText === undefined && !text) throw new Error('The HTML part is too complex to read');
  return normalizeText(htmlText?.trim() || (text ?? ''), MAX_TEXT_LENGTH);
}

/** Removes quoted history and the signature. */
function removeHistory(text: string): string {
  // The parser recognizes a quotation header only after an empty line.
  const email = new EmailReplyParser().read(`\n${text}`);
  const visibleText = email.getVisibleText().trim();
  if (visibleText) return visibleText;

  // A reply that starts with a sign-off, such as "Cheers!", is classified as a signature.
  const signature = email.getFragments().find((fragment) => fragment.isSignature());
  return signature?.getContent().trim() ?? '';
}

/** Reads a raw email. Returns undefined for an auto-reply, and rejects for an unreadable email. */
export async function parseReply(source: Buffer): Promise<Reply | undefined> {
  const email = await simpleParser(source, {
    keepCidLinks: true,
    skipHtmlToText: true,
    skipTextLinks: true,
  });
  if (isAutoReply(email)) return undefined;

  const fullText = readText(email);
  const replyText = runWithTimeout(() => removeHistory(fullText), PARSE_TIMEOUT_MS);
  const subject = normalizeHeader(email.subject);
  const attachmentNames = email.attachments
    .slice(0, MAX_ATTACHMENT_COUNT)
    .map(({ filename }) => normalizeHeader(filename) ?? 'Unnamed file');
  if (!fullText && !subject && attachmentNames.length === 0) {
    throw new Error('The email has no text, subject or attachment');
  }
  const isAttachmentOnly = replyText === '' && attachmentNames.length > 0;
  const body = isAttachmentOnly
    ? ''
    : normalizeText(replyText || fullText || (subject ?? ''), MAX_BODY_LENGTH);

  return {
    body,
    fullText: fullText && fullText !== body ? fullText : undefined,
    subject,
    senderEmail: normalizeHeader(email.from?.value[0]?.address)?.toLowerCase(),
    emailMessageId: normalizeHeader(email.messageId),
    attachmentNames,
  };
}
