import { expect, it } from 'vitest';
import { calculatePrice } from './calculate-price.js';

const RATES = { basePrice: 40_000, extraGuestPrice: 5000, depositPct: 25 };

it.each([
  [1, 40_000],
  [2, 40_000],
  [3, 45_000],
  [4, 50_000],
])('prices a party of %i at %i', (partySize, expectedTotal) => {
  expect(calculatePrice(RATES, partySize).totalPrice).toBe(expectedTotal);
});

it('rounds a deposit of half a minor unit up', () => {
  expect(calculatePrice({ ...RATES, basePrice: 1002 }, 2).depositDue).toBe(251);
});
