import { expect, it } from 'vitest';
import { convertBodyToBlocks } from './convert-body-to-blocks.js';

it('splits a paragraph into spans by format', () => {
  const blocks = convertBodyToBlocks(
    '<p>Nine <strong><em>reds</em></strong><a href="https://example.com">tides</a></p>',
  );

  expect(blocks[0]?.spans).toEqual([
    { text: 'Nine ', isBold: false, isItalic: false, href: null },
    { text: 'reds', isBold: true, isItalic: true, href: null },
    { text: 'tides', isBold: false, isItalic: false, href: 'https://example.com' },
  ]);
});

it('numbers an ordered list around a nested list', () => {
  const blocks = convertBodyToBlocks(
    '<ol><li><p>Rods</p><ul><li>8 weight</li></ul></li><li>Flies</li></ol>',
  );

  expect(blocks).toMatchObject([
    { listDepth: 1, listMarker: '1.' },
    { listDepth: 2, listMarker: '•' },
    { listDepth: 1, listMarker: '2.' },
  ]);
});

it('keeps text that is outside a paragraph', () => {
  const blocks = convertBodyToBlocks('Calm<h2>Tackle</h2>Spoons');

  expect(blocks.map((block) => block.isHeading)).toEqual([false, true, false]);
});

it('drops empty paragraphs and list items', () => {
  const blocks = convertBodyToBlocks('<p></p>\n<ul><li><p><br></p></li></ul><p>Calm</p>');

  expect(blocks).toMatchObject([{ listMarker: null, spans: [{ text: 'Calm' }] }]);
});
