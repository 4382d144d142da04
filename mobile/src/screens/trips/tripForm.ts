import { z } from 'zod/v3';
import type { ZodForm } from '@/components/form/useZodForm';
import { SCENE_NAMES, type SceneName } from '@/constants/scenes';
import type { Schemas, Trip } from '@/types/models';
import {
  createMoneySchema,
  createNumberSchema,
  createTextSchema,
  type InputSchema,
} from '@/utils/fieldSchemas';
import { type Currency, formatMoneyInput } from '@/utils/money';
import { speciesSchema } from '@/utils/speciesSchema';

interface TripFormValues {
  coverScene: SceneName;
  photoIds: string[];
  title: string;
  species: string[];
  durationHours: string;
  capacity: string;
  basePrice: string;
  extraGuestPrice: string;
  depositPct: string;
  departureTimes: string[];
  description: string;
  meetingPoint: string;
  guestInstructions: string;
  active: boolean;
}

export type TripForm = ZodForm<TripFormValues, Schemas['CreateTripDto']>;

export function createTripSchema(
  currency: Currency,
): InputSchema<Schemas['CreateTripDto'], TripFormValues> {
  return z.object({
    coverScene: z.enum(SCENE_NAMES),
    photoIds: z.array(z.string()),
    title: createTextSchema(100).min(1, 'Give the trip a name.'),
    species: speciesSchema,
    durationHours: createNumberSchema(z.number().min(0.5).max(24), 'Enter 0.5 to 24 hours.'),
    capacity: createNumberSchema(z.number().int().min(1).max(100), 'Enter 1 to 100 guests.'),
    basePrice: createMoneySchema(currency, 'Enter the price.'),
    extraGuestPrice: createMoneySchema(currency),
    depositPct: createNumberSchema(
      z.number().int().min(0).max(100),
      'Enter a whole number from 0 to 100.',
    ),
    departureTimes: z.array(z.string()).max(48, 'List at most 48 times.'),
    description: createTextSchema(5000),
    meetingPoint: createTextSchema(300),
    guestInstructions: createTextSchema(5000),
    active: z.boolean(),
  });
}

/** A new trip takes the next illustration, and the logistics of the first existing trip. */
export function getNewTripValues(trips: Trip[]): TripFormValues {
  return {
    coverScene: SCENE_NAMES[trips.length % SCENE_NAMES.length] ?? 'sunrise',
    photoIds: [],
    title: '',
    species: [],
    durationHours: '4',
    capacity: '4',
    basePrice: '',
    extraGuestPrice: '',
    depositPct: String(trips[0]?.depositPct ?? 25),
    departureTimes: [],
    description: '',
    meetingPoint: trips[0]?.meetingPoint ?? '',
    guestInstructions: trips[0]?.guestInstructions ?? '',
    active: true,
  };
}

export function getTripValues(trip: Trip, currency: Currency): TripFormValues {
  return {
    coverScene: trip.coverScene,
    photoIds: trip.photos.map(({ id }) => id),
    title: trip.title,
    species: trip.species,
    durationHours: String(trip.durationHours),
    capacity: String(trip.capacity),
    basePrice: formatMoneyInput(trip.basePrice, currency),
    extraGuestPrice: formatMoneyInput(trip.extraGuestPrice, currency),
    depositPct: String(trip.depositPct),
    departureTimes: trip.departureTimes,
    description: trip.description,
    meetingPoint: trip.meetingPoint ?? '',
    guestInstructions: trip.guestInstructions ?? '',
    active: trip.active,
  };
}
