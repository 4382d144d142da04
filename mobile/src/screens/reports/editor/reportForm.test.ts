import { createReportValues, reportSchema } from './reportForm';

it.each([
  ['', false],
  ['<p></p>', false],
  ['<h2><strong> </strong></h2><ul><li><p>&nbsp;<br></p></li></ul>', false],
  ['<p>&lt;3</p>', true],
])('for the body %j, allows publishing: %s', (bodyHtml, isExpected) => {
  const values = { ...createReportValues('2027-03-12'), title: 'Tailing reds', bodyHtml };

  expect(reportSchema.safeParse(values).success).toBe(isExpected);
});
