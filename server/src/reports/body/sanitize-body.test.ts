import fc from 'fast-check';
import type { Nodes } from 'hast';
import { expect, it } from 'vitest';
import { parseBody, sanitizeBody } from './sanitize-body.js';

const REL = 'rel="nofollow ugc noopener"';

/** Returns the tag names, attribute names and link protocols under `node`. */
function listMarkup(node: Nodes): string[] {
  const descendants = 'children' in node ? node.children.flatMap(listMarkup) : [];
  if (node.type !== 'element') return descendants;
  const protocols = node.properties.href ? [String(node.properties.href).replace(/:.*/s, ':')] : [];
  return [node.tagName, ...Object.keys(node.properties), ...protocols, ...descendants];
}

it('keeps everything that the editor produces', () => {
  const html =
    '<h2>Tackle</h2><p><strong>Reds</strong> &amp; <em>snook</em><br>2 &lt; 3</p>' +
    `<ul><li><p>Spoons</p></li></ul><ol><li><p><a href="https://example.com" ${REL}>Tides</a></p></li></ol>`;

  expect(sanitizeBody(html).bodyHtml).toBe(html);
});

it.each([
  ['<p>Calm</p><script>alert(1)</script>', '<p>Calm</p>'],
  ['<p onclick="alert(1)" style="color: red" id="content">Calm</p>', '<p>Calm</p>'],
  ['<img src="x" onerror="alert(1)">Calm', 'Calm'],
  ['<svg><script>alert(1)</script></svg>Calm', 'Calm'],
  ['<iframe src="https://example.com"></iframe><style>p {}</style><!-- note -->Calm', 'Calm'],
  ['<h1>Tackle</h1><b>Reds</b><i>snook</i>', '<h2>Tackle</h2><strong>Reds</strong><em>snook</em>'],
  ['<div><div>Calm</div><div>Clear</div></div>', '<p>Calm</p><p>Clear</p>'],
  ['<table><tr><td>Tide</td><td>Low</td></tr></table>', '<p>Tide</p><p>Low</p>'],
])('reduces %s to %s', (html, expectedHtml) => {
  expect(sanitizeBody(html).bodyHtml).toBe(expectedHtml);
});

it.each([
  'javascript:alert(1)',
  ' JaVaScRiPt:alert(1)',
  'java&#9;script:alert(1)',
  '&#106;avascript:alert(1)',
  'data:text/html,hello',
  '//example.com',
  '/bookings',
])('removes the link address %s', (href) => {
  expect(sanitizeBody(`<a href="${href}">Tides</a>`).bodyHtml).toBe(`<a ${REL}>Tides</a>`);
});

it('leaves only allowed markup after any sequence of fragments', () => {
  const tagNames = ['p', 'a', 'b', 'li', 'script', 'svg', 'table', 'noscript', 'select', 'form'];
  const fragment = fc.constantFrom(
    ...tagNames.flatMap((tagName) => [`<${tagName}>`, `</${tagName}>`, `<${tagName} `]),
    ...['href="javascript:alert(1)"', 'href="https://example.com"', 'onload=alert(1)'],
    ...['<', '>', '"', '<!--', '-->', '&lt;', 'text'],
  );

  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 30, size: 'max' }), (fragments) => {
      const markup = listMarkup(parseBody(sanitizeBody(fragments.join('')).bodyHtml));
      expect(['p', 'a', 'strong', 'href', 'rel', 'https:']).toEqual(expect.arrayContaining(markup));
    }),
    { seed: 1, numRuns: 300 },
  );
});

it.each(['', '<p></p>', '<p><br></p>', '<ul><li>&nbsp;\u200b</li></ul>', '<script>a</script>'])(
  'finds no text in %j',
  (html) => {
    expect(sanitizeBody(html).bodyText).toBe('');
  },
);

it('separates the text of blocks with a space', () => {
  expect(sanitizeBody('<h2>Tackle</h2><p>Gold <em>spoon</em>s</p>').bodyText).toBe(
    'Tackle Gold spoons',
  );
});

it('collapses 200,000 spaces in the text', () => {
  expect(sanitizeBody(`Nine${' '.repeat(200_000)}reds`).bodyText).toBe('Nine reds');
});

it('keeps at most 30 consecutive combining marks in the text', () => {
  expect(sanitizeBody(`a${'\u0301'.repeat(1000)}`).bodyText).toHaveLength(31);
});

it('accepts 50 levels of nesting', () => {
  expect(sanitizeBody(`${'<div>'.repeat(50)}Calm`).bodyHtml).toBe('<p>Calm</p>');
});

it.each([51, 40_000])('rejects %i levels of nesting', (depth) => {
  expect(() => sanitizeBody('<div>'.repeat(depth))).toThrow('limit of 50 levels');
});

it('measures the size limit in bytes', () => {
  expect(() => sanitizeBody('é'.repeat(102_401))).toThrow('the limit is 200 KB');
});

it('rejects unclosed tags that expand past the element limit', () => {
  const html = `<p><b><i><em><strong>${'<p>x'.repeat(10_000)}`;

  expect(() => sanitizeBody(html)).toThrow('limit of 25000 elements');
});
