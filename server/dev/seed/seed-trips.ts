import type { CreateTripDto } from '../../src/trips/dto/save-trip.dto.js';
import type { TripDto } from '../../src/trips/dto/trip.dto.js';
import { TripsService } from '../../src/trips/trips.service.js';
import type { SeedContext } from './seed-context.js';

export type SeedTrips = Record<'inshore' | 'fly' | 'offshore' | 'sunset', TripDto>;

const SHARED_FIELDS = {
  active: true,
  depositPct: 25,
  meetingPoint: 'Pineland Marina ramp, behind the bait shop',
  guestInstructions:
    'Bring polarized sunglasses, sunscreen, soft-soled shoes and anything you want to eat.\n' +
    'Rods, bait, ice, water and fishing licenses are included.',
};

export async function seedTrips({ app, owner }: SeedContext): Promise<SeedTrips> {
  const createTrip = (fields: Omit<CreateTripDto, keyof typeof SHARED_FIELDS>): Promise<TripDto> =>
    app.get(TripsService).createTrip(owner.businessId, { ...SHARED_FIELDS, ...fields });

  return {
    inshore: await createTrip({
      title: 'Half-Day Inshore',
      species: ['Redfish', 'Trout', 'Snook'],
      durationHours: 4,
      capacity: 4,
      basePrice: 40_000,
      extraGuestPrice: 5000,
      departureTimes: ['07:00', '13:00', '17:00'],
      coverScene: 'sunrise',
      description:
        'Light tackle on the grass flats and mangrove edges. Calm water and steady action make it the right trip for families and first-timers.',
    }),
    fly: await createTrip({
      title: 'Redfish on the Fly',
      species: ['Redfish'],
      durationHours: 4,
      capacity: 2,
      basePrice: 47_500,
      extraGuestPrice: 0,
      departureTimes: ['07:00', '13:00'],
      coverScene: 'redfish',
      description:
        'We pole the skinny water and cast to tailing fish. A forty-foot cast helps, and coaching comes free.',
    }),
    offshore: await createTrip({
      title: 'Full-Day Offshore',
      species: ['Grouper', 'Snapper'],
      durationHours: 8,
      capacity: 6,
      basePrice: 95_000,
      extraGuestPrice: 7500,
      departureTimes: ['07:00'],
      coverScene: 'offshore',
      description:
        'A run to the ledges and wrecks thirty miles out. We clean and bag your catch back at the dock.',
    }),
    sunset: await createTrip({
      title: 'Sunset Snook',
      species: ['Snook', 'Tarpon'],
      durationHours: 3,
      capacity: 3,
      basePrice: 32_500,
      extraGuestPrice: 5000,
      departureTimes: ['17:00'],
      coverScene: 'dusk',
      description: 'The passes at last light, then the dock lights on the way home.',
    }),
  };
}
