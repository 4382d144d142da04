import type { components } from './api';

/** Request and response types, generated from the server's OpenAPI file. */
export type Schemas = components['schemas'];

export type Account = Schemas['AccountDto'];
export type Block = Schemas['BlockDto'];
export type Booking = Schemas['BookingDto'];
export type BookingDetail = Schemas['BookingDetailDto'];
export type Business = Schemas['BusinessDto'];
export type BusyTime = Schemas['BusyTimeDto'];
export type Conflict = Schemas['ConflictDto'];
export type Guest = Schemas['GuestDto'];
export type Membership = Schemas['MembershipDto'];
export type PartyPrice = Schemas['PartyPriceDto'];
export type Payment = Schemas['PaymentDto'];
export type Permission = Membership['permissions'][number];
export type Trip = Schemas['TripDto'];
