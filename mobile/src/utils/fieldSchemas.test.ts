import { USD } from '@test/fixtures';
import { z } from 'zod/v3';
import { codeSchema, createMoneySchema, createNumberSchema } from './fieldSchemas';

const hoursSchema = createNumberSchema(z.number().min(0.5).max(24), 'Enter 0.5 to 24 hours.');
const priceSchema = createMoneySchema(USD, 'Enter the price.');

it.each([
  [' 4 ', 4],
  ['4,5', 4.5],
  ['20 %', 20],
])('parses the number %j as %d', (text, expectedValue) => {
  expect(hoursSchema.parse(text)).toBe(expectedValue);
});

it.each(['', 'four', '0.4', '25', '1.2.3'])('rejects the number %j with its message', (text) => {
  expect(hoursSchema.safeParse(text).error?.issues[0]?.message).toBe('Enter 0.5 to 24 hours.');
});

it('parses an amount into minor units', () => {
  expect(priceSchema.parse(' 62.50 ')).toBe(6250);
});

it('parses a blank optional amount as 0', () => {
  expect(createMoneySchema(USD).parse(' ')).toBe(0);
});

it.each([
  [' ', 'Enter the price.'],
  ['lots', 'Enter an amount like 1200 or 62.50.'],
  ['1000000001', 'Enter at most $1,000,000,000.'],
])('rejects the amount %j with %j', (text, expectedMessage) => {
  expect(priceSchema.safeParse(text).error?.issues[0]?.message).toBe(expectedMessage);
});

it('ignores separators in a code', () => {
  expect(codeSchema.parse(' 123-456\n')).toBe('123456');
});
