import { parseReply, type Reply } from './parse-reply.js';

export interface ParseResult {
  reply?: Reply;
  /** Why the email is unreadable. A failure of the worker itself is a rejection instead. */
  errorMessage?: string;
}

export default function runParseTask(source: Uint8Array): Promise<ParseResult> {
  return parseReply(Buffer.from(source)).then(
    (reply) => ({ reply }),
    (error: Error) => ({ errorMessage: error.message }),
  );
}
