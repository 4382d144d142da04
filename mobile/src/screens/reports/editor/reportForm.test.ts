import { createReportValues, linkUrlSchema, reportSchema } from './reportForm';

it.each([
  ['', false],
  ['<p></p>', false],
  ['<h2><strong> </strong></h2><ul><li><p>&nbsp;<br></p></li></ul>', false],
  ['<p>&lt;3</p>', true],
])('for the body %j, allows publishing: %s', (bodyHtml, isExpected) => {
  const values = { ...createReportValues('2027-03-12'), title: 'Tailing reds', bodyHtml };

  expect(reportSchema.safeParse(values).success).toBe(isExpected);
});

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
