import { listHigherPriorityOverrides, overrideSchema } from './overrideForm';

const DATES = { startDate: '2099-06-10', endDate: '2099-06-12' };
const INVERTED_WINDOWS = [{ start: '12:00', end: '06:00' }];

it('drops the hidden hours of closed dates', () => {
  const values = { ...DATES, kind: 'closed', windows: INVERTED_WINDOWS };

  expect(overrideSchema.parse(values)).toEqual({ ...DATES, windows: [] });
});

it('refuses inverted special hours', () => {
  const values = { ...DATES, kind: 'special', windows: INVERTED_WINDOWS };

  expect(overrideSchema.safeParse(values).success).toBe(false);
});

it.each([
  ['2099-06-12', '2099-06-12', 1],
  ['2099-06-13', '2099-06-13', 0],
  ['2099-06-01', '2099-06-30', 0],
  ['2099-06-11', '2099-06-13', 1],
  ['2099-06-09', '2099-06-11', 0],
])(
  'lists %s to %s %i times as having priority over June 10 to 12',
  (startDate, endDate, expectedCount) => {
    const override = { id: 'other', startDate, endDate, windows: [], bookingCount: 0 };

    expect(listHigherPriorityOverrides([override], DATES)).toHaveLength(expectedCount);
  },
);
