import { linkUrlSchema } from './linkUrlSchema';

it.each([
  [' example.com/tides ', 'https://example.com/tides'],
  ['Https://example.com', 'https://example.com'],
  ['example.com/@sam.rivera', 'https://example.com/@sam.rivera'],
  ['sam@example.com', 'mailto:sam@example.com'],
  ['javascript:alert(1)', undefined],
  ['my website', undefined],
  ['', undefined],
])('reads the link address %j as %j', (text, expectedUrl) => {
  expect(linkUrlSchema.safeParse(text).data).toBe(expectedUrl);
});
