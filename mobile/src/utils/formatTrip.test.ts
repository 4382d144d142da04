import { TRIP } from '@test/fixtures';
import { allowWrapping } from './formatText';
import { formatTripFacts } from './formatTrip';

it('formats the duration and the capacity', () => {
  expect(allowWrapping(formatTripFacts(TRIP))).toBe('4 hours · up to 2 guests');
});
