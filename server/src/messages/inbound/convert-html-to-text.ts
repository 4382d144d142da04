import type { Element, Parent } from 'hast';
import { toText } from 'hast-util-to-text';
import rehypeParse from 'rehype-parse';
import { unified } from 'unified';

const htmlParser = unified().use(rehypeParse);

/** The line that precedes the quoted history in Outlook's plain text. */
const SEPARATOR_LINE = '_'.repeat(32);

function replaceContent(element: Element, text: string): void {
  element.tagName = 'pre';
  element.children = [{ type: 'text', value: text }];
}

/** Rewrites quotations in the notation of plain-text mail, which the reply parser recognizes. */
function markQuotations(parent: Parent): void {
  for (const node of parent.children) {
    if (node.type !== 'element') continue;
    if (node.tagName === 'blockquote') replaceContent(node, toText(node).replace(/^/gm, '> '));
    else if (node.tagName === 'hr') replaceContent(node, `${SEPARATOR_LINE}\n`);
    else markQuotations(node);
  }
}

export function convertHtmlToText(html: string): string {
  const tree = htmlParser.parse(html);
  markQuotations(tree);
  return toText(tree);
}
