import { PhotoImageDto } from '../../photos/dto/photo.dto.js';

export const COVER_SCENES = ['sunrise', 'redfish', 'offshore', 'dusk', 'river'] as const;
export type CoverScene = (typeof COVER_SCENES)[number];

export class PartyPriceDto {
  partySize: number;
  totalPrice: number;
  depositDue: number;
}

export class TripDto {
  id: string;
  businessId: string;
  title: string;
  species: string[];
  durationHours: number;
  capacity: number;
  /** Minor units, for a party of up to two. */
  basePrice: number;
  extraGuestPrice: number;
  depositPct: number;
  description: string;
  /** Whether guests can see and book the trip on the website. */
  active: boolean;
  /** Local times such as `07:00`, ascending. Empty means hourly departures. */
  departureTimes: string[];
  meetingPoint: string | null;
  guestInstructions: string | null;
  /** The illustration shown while the trip has no photo. */
  coverScene: CoverScene;
  coverPhotoId: string | null;
  /** The photos on the trip's page. The first is the cover. */
  photos: PhotoImageDto[];
  pricesByPartySize: PartyPriceDto[];
}

export class TripRemovalDto {
  /** A trip with bookings is deactivated instead of deleted. */
  outcome: 'deleted' | 'deactivated';
}
