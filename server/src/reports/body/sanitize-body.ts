import type { Nodes, Parents, Root } from 'hast';
import rehypeParse from 'rehype-parse';
import rehypeSanitize, { type Options as SanitizeSchema } from 'rehype-sanitize';
import rehypeStringify from 'rehype-stringify';
import { unified } from 'unified';
import { assertBodySize, assertBodyStructure } from './body-limits.js';

export interface ReportBody {
  bodyHtml: string;
  /** One line. It is empty when `bodyHtml` shows nothing. */
  bodyText: string;
}

export const BLOCK_TAG_NAMES = ['p', 'h2', 'ul', 'ol', 'li'];
const INLINE_TAG_NAMES = ['strong', 'em', 'a'];

/** Exactly what the Report Editor can produce. */
const SCHEMA: SanitizeSchema = {
  tagNames: [...BLOCK_TAG_NAMES, ...INLINE_TAG_NAMES, 'br'],
  attributes: { a: [['href', /^(https?:\/\/|mailto:|tel:)/i]] },
  // The pattern above is stricter than a protocol list, which would allow relative addresses.
  protocols: {},
  required: { a: { rel: ['nofollow', 'ugc', 'noopener'] } },
  ancestors: { li: ['ul', 'ol'] },
  strip: ['script', 'style', 'template', 'title', 'iframe', 'object', 'svg', 'math', 'textarea'],
};

const EQUIVALENT_TAG_NAMES = new Map([
  ['b', 'strong'],
  ['i', 'em'],
  ...['h1', 'h3', 'h4', 'h5', 'h6'].map((tagName) => [tagName, 'h2'] as const),
]);

/** Removing these tags would join the words on both sides, so the innermost become paragraphs. */
const CONTAINER_TAG_NAMES = [
  'div',
  'section',
  'article',
  'blockquote',
  'pre',
  'td',
  'th',
  'dt',
  'dd',
];

const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Default_Ignorable_Code_Point}\p{Cc}]/u;
/** The search index normalizes `bodyText`, which takes quadratic time in a run of combining marks. */
const EXCESS_MARKS_PATTERN = /([\p{M}\p{Grapheme_Extend}]{30})[\p{M}\p{Grapheme_Extend}]+/gu;

function containsBlock(parent: Parents): boolean {
  return parent.children.some(
    (child) =>
      child.type === 'element' && (BLOCK_TAG_NAMES.includes(child.tagName) || containsBlock(child)),
  );
}

function normalizeTagNames(parent: Parents): void {
  for (const child of parent.children) {
    if (child.type !== 'element') continue;
    child.tagName = EQUIVALENT_TAG_NAMES.get(child.tagName) ?? child.tagName;
    normalizeTagNames(child);
    if (CONTAINER_TAG_NAMES.includes(child.tagName) && !containsBlock(child)) child.tagName = 'p';
  }
}

/** Linear, whereas hast-util-to-text takes quadratic time in a run of spaces. */
function extractText(node: Nodes): string {
  if (node.type === 'text') return node.value;
  const text = 'children' in node ? node.children.map(extractText).join('') : '';
  const isInline = node.type === 'element' && INLINE_TAG_NAMES.includes(node.tagName);
  return isInline ? text : ` ${text} `;
}

const processor = unified()
  .use(rehypeParse, { fragment: true })
  .use(() => normalizeTagNames)
  .use(rehypeSanitize, SCHEMA)
  .use(rehypeStringify, { characterReferences: { useNamedReferences: true } })
  .freeze();

export function parseBody(html: string): Root {
  return processor.parse(html);
}

export function sanitizeBody(html: string): ReportBody {
  assertBodySize(html);
  assertBodyStructure(html);
  const tree = processor.runSync(parseBody(html));
  const bodyHtml = processor.stringify(tree);
  const text = extractText(tree).replace(EXCESS_MARKS_PATTERN, '$1').replace(/\s+/g, ' ').trim();
  return { bodyHtml, bodyText: VISIBLE_CHARACTER_PATTERN.test(text) ? text : '' };
}
