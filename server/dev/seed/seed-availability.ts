import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { AvailabilityService } from '../../src/availability/availability.service.js';
import { DateOverridesService } from '../../src/availability/date-overrides.service.js';
import { SEED_TIME_ZONE, type SeedContext } from './seed-context.js';

function getSeedDate(dayOffset: number): string {
  return addDays(new Date(), dayOffset).toLocaleDateString('sv-SE', { timeZone: SEED_TIME_ZONE });
}

/** Only the business has hours, so every public booking goes to the owner. */
export async function seedAvailability({ app, owner }: SeedContext): Promise<void> {
  await app.get(AvailabilityService).saveAvailability(owner, {
    instantBook: true,
    rules: [
      { weekday: 1, start: '06:00', end: '18:00' },
      { weekday: 2, start: '06:00', end: '21:00' },
      { weekday: 3, start: '06:00', end: '18:00' },
      { weekday: 4, start: '06:00', end: '21:00' },
      { weekday: 5, start: '06:00', end: '18:00' },
      { weekday: 6, start: '05:00', end: '12:00' },
      { weekday: 6, start: '16:00', end: '21:00' },
    ],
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
