import { TRIP } from '@test/fixtures';
import { formatTripFacts } from './formatTrip';

it('formats the duration and the capacity', () => {
  expect(formatTripFacts(TRIP)).toBe('4 hours · up to 2\u00A0guests');
});
