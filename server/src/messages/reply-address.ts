import { isUUID } from 'class-validator';

/** `replyToken` is the `reply_token` of a booking or a guest. */
export function buildReplyAddress(replyToken: string, inboundMailDomain: string): string {
  return `reply-${replyToken}@${inboundMailDomain}`;
}

/** Returns the reply token in `address`, or undefined if it is not a reply address. */
export function parseReplyAddress(address: string, inboundMailDomain: string): string | undefined {
  const [, replyToken, domain] = /^reply-([^@]+)@(.+)$/.exec(address.toLowerCase()) ?? [];
  return domain === inboundMailDomain.toLowerCase() && isUUID(replyToken) ? replyToken : undefined;
}
