import { USD } from '@test/fixtures';
import { formatMoney, parseMoney } from './money';

const JPY = { currency: 'JPY', currencyExponent: 0 };
const KWD = { currency: 'KWD', currencyExponent: 3 };

it.each([
  ['400', 40_000],
  [' $1,200.50 ', 120_050],
  ['1,200', 120_000],
  ['1 200', 120_000],
  ['1.200,50', 120_050],
  ['62,5', 6250],
  ['.5', 50],
  ['19.99 usd', 1999],
])('parses %j as %i cents', (text, expectedAmount) => {
  expect(parseMoney(text, USD)).toBe(expectedAmount);
});

it.each(['', '$', 'free', '-5', '1e3', '12.345', '1,2,3', '€400'])(
  'rejects %j as dollars',
  (text) => {
    expect(parseMoney(text, USD)).toBeUndefined();
  },
);

it('parses a currency without minor units', () => {
  expect(parseMoney('¥40,000', JPY)).toBe(40_000);
});

it('rejects a comma that could separate thousands or three decimals', () => {
  expect(parseMoney('1,200', KWD)).toBeUndefined();
});

it.each([
  [40_000, USD, '$400'],
  [11_250, USD, '$112.50'],
  [40_000, JPY, '¥40,000'],
])('formats %i in %o as %s', (amount, currency, expectedText) => {
  expect(formatMoney(amount, currency)).toBe(expectedText);
});
