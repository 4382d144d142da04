import type { Element, RootContent } from 'hast';
import type { TextBlockDto, TextSpanDto } from '../dto/report.dto.js';
import { BLOCK_TAG_NAMES, parseBody } from './sanitize-body.js';

type Format = Omit<TextSpanDto, 'text'> & Pick<TextBlockDto, 'isHeading' | 'listDepth'>;

const PLAIN_FORMAT: Format = {
  isBold: false,
  isItalic: false,
  href: null,
  isHeading: false,
  listDepth: 0,
};

function applyElement(format: Format, { tagName, properties }: Element): Format {
  return {
    isBold: format.isBold || tagName === 'strong',
    isItalic: format.isItalic || tagName === 'em',
    href: typeof properties.href === 'string' ? properties.href : format.href,
    isHeading: format.isHeading || tagName === 'h2',
    listDepth: format.listDepth + (tagName === 'li' ? 1 : 0),
  };
}

/** Flattens a sanitized body into paragraphs of formatted text. Empty paragraphs are dropped. */
export function convertBodyToBlocks(bodyHtml: string): TextBlockDto[] {
  const blocks: TextBlockDto[] = [];
  let openBlock: TextBlockDto | undefined;
  let listMarker: string | null = null;

  function appendText(text: string, { isHeading, listDepth, ...spanFormat }: Format): void {
    if (openBlock) {
      openBlock.spans.push({ text, ...spanFormat });
    } else if (text.trim() !== '') {
      const spans = [{ text: text.trimStart(), ...spanFormat }];
      openBlock = { isHeading, listDepth, listMarker, spans };
      blocks.push(openBlock);
      listMarker = null;
    }
  }

  function visitNodes(nodes: RootContent[], format: Format, isOrderedList: boolean): void {
    let itemNumber = 0;
    for (const node of nodes) {
      if (node.type === 'text') appendText(node.value.replace(/[ \t\n]+/g, ' '), format);
      if (node.type !== 'element') continue;
      if (node.tagName === 'br') appendText('\n', format);
      if (node.tagName === 'li') listMarker = isOrderedList ? `${++itemNumber}.` : '•';

      const isBlock = BLOCK_TAG_NAMES.includes(node.tagName);
      if (isBlock) openBlock = undefined;
      visitNodes(node.children, applyElement(format, node), node.tagName === 'ol');
      if (isBlock) openBlock = undefined;
      if (node.tagName === 'li') listMarker = null;
    }
  }

  visitNodes(parseBody(bodyHtml).children, PLAIN_FORMAT, false);
  return blocks;
}
