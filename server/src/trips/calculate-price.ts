import type { PartyPriceDto } from './dto/trip.dto.js';

export const INCLUDED_PARTY_SIZE = 2;

/** Prices in minor units. A booking stores a copy of its trip's rates. */
export interface Rates {
  basePrice: number;
  extraGuestPrice: number;
  depositPct: number;
}

export function calculatePrice(rates: Rates, partySize: number): PartyPriceDto {
  const extraGuestCount = Math.max(0, partySize - INCLUDED_PARTY_SIZE);
  const totalPrice = rates.basePrice + extraGuestCount * rates.extraGuestPrice;
  const depositDue = Math.round((totalPrice * rates.depositPct) / 100);
  return { partySize, totalPrice, depositDue };
}

export function listPricesByPartySize(rates: Rates, capacity: number): PartyPriceDto[] {
  return Array.from({ length: capacity }, (_, index) => calculatePrice(rates, index + 1));
}
