import { randomUUID } from 'node:crypto';
import { AvailabilityService } from '../../src/availability/availability.service.js';
import { DateOverridesService } from '../../src/availability/date-overrides.service.js';
import { getSeedDate, type SeedContext } from './seed-context.js';

/** Weekdays count from today like the featured bookings, which therefore always fit these hours. */
const WEEKLY_WINDOWS = [
  { dayOffset: 0, start: '06:00', end: '18:00' },
  { dayOffset: 1, start: '06:00', end: '21:00' },
  { dayOffset: 2, start: '06:00', end: '18:00' },
  { dayOffset: 4, start: '06:00', end: '18:00' },
  { dayOffset: 5, start: '06:00', end: '21:00' },
  { dayOffset: 6, start: '05:00', end: '12:00' },
  { dayOffset: 6, start: '16:00', end: '21:00' },
];

/** Only the business has hours, so every public booking goes to the owner. */
export async function seedAvailability({ app, owner }: SeedContext): Promise<void> {
  await app.get(AvailabilityService).saveAvailability(owner, {
    instantBook: true,
    rules: WEEKLY_WINDOWS.map(({ dayOffset, ...window }) => ({
      weekday: new Date(getSeedDate(dayOffset)).getUTCDay(),
      ...window,
    })),
  });
  const overridesService = app.get(DateOverridesService);
  await overridesService.saveOverride(owner, randomUUID(), {
    startDate: getSeedDate(18),
    endDate: getSeedDate(19),
    windows: [],
  });
  await overridesService.saveOverride(owner, randomUUID(), {
    startDate: getSeedDate(24),
    endDate: getSeedDate(24),
    windows: [{ start: '06:00', end: '12:00' }],
  });
}
