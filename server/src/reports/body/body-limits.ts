import { defaultTreeAdapter, parseFragment } from 'parse5';
import { BadRequestError } from '../../common/errors/api-error.js';

const MAX_BODY_BYTES = 200 * 1024;
const MAX_NESTING_DEPTH = 50;
/** The parser reopens unclosed tags in each paragraph, so a small body can expand to millions. */
const MAX_ELEMENT_COUNT = 25_000;

export function assertBodySize(html: string): void {
  const byteCount = Buffer.byteLength(html);
  if (byteCount > MAX_BODY_BYTES) {
    throw new BadRequestError(
      'REPORT_BODY_TOO_LARGE',
      `bodyHtml has ${byteCount} bytes; the limit is 200 KB (${MAX_BODY_BYTES} bytes)`,
    );
  }
}

/**
 * Stops parsing at the first element past a limit. Checking the finished tree would be too late:
 * parse time is quadratic in the depth, and rehype's recursion overflows the stack.
 */
export function assertBodyStructure(html: string): void {
  // The parser opens a root element of its own.
  let depth = -1;
  let elementCount = -1;

  function openElement(): void {
    depth += 1;
    elementCount += 1;
    if (depth > MAX_NESTING_DEPTH) {
      throw new BadRequestError(
        'REPORT_BODY_TOO_DEEP',
        `bodyHtml exceeds the limit of ${MAX_NESTING_DEPTH} levels of nesting`,
      );
    }
    if (elementCount > MAX_ELEMENT_COUNT) {
      throw new BadRequestError(
        'REPORT_BODY_TOO_LARGE',
        `bodyHtml exceeds the limit of ${MAX_ELEMENT_COUNT} elements`,
      );
    }
  }

  function closeElement(): void {
    depth -= 1;
  }

  parseFragment(html, {
    scriptingEnabled: false,
    treeAdapter: { ...defaultTreeAdapter, onItemPush: openElement, onItemPop: closeElement },
  });
}
