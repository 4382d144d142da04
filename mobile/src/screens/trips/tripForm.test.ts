import { USD } from '@test/fixtures';
import { createTripSchema, getNewTripValues } from './tripForm';

const VALID_VALUES = { ...getNewTripValues([]), title: 'Tarpon Run', basePrice: '400' };

it.each([
  [{ durationHours: '25' }, 'Enter 0.5 to 24 hours.'],
  [{ durationHours: '' }, 'Enter 0.5 to 24 hours.'],
  [{ capacity: '2.5' }, 'Enter 1 to 100 guests.'],
  [{ basePrice: ' ' }, 'Enter the price.'],
  [{ basePrice: 'free' }, 'Enter an amount like 1200 or 62.50.'],
  [{ depositPct: '120' }, 'Enter a whole number from 0 to 100.'],
])('explains %o with "%s"', (overrides, expectedMessage) => {
  const { error } = createTripSchema(USD).safeParse({ ...VALID_VALUES, ...overrides });

  expect(error?.issues[0]?.message).toBe(expectedMessage);
});
