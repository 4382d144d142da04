import { formatCount } from '../../common/format/format-count.js';
import { CreatePublicBookingDto } from '../../public-bookings/dto/public-booking.dto.js';
import type { TextFields } from '../http/page.decorators.js';
import { validateForm } from '../http/validate-form.js';
import type { PublicTrip } from '../trips/public-trip.js';

/** Applies the API's rules. The form also requires `email`, where the confirmation is sent. */
export function parseBookingForm(
  trip: PublicTrip,
  { idempotencyKey, localStart, partySize, name, email, phone, notes }: TextFields,
): { request: CreatePublicBookingDto; errors: TextFields } {
  const messages = {
    idempotencyKey: 'Check your details and send them again.',
    localStart: 'Choose a time.',
    partySize: `Choose a party of up to ${formatCount(trip.capacity, 'guest')}.`,
    name: name?.trim() ? 'Use at most 100 characters in your name.' : 'Enter your name.',
    email: 'Enter an email like name@example.com.',
    phone: 'Use at most 40 characters in your phone number.',
    notes: 'Use at most 5,000 characters in your notes.',
  };
  const guest = { name, email, phone };
  const input = {
    idempotencyKey,
    tripId: trip.id,
    localStart,
    partySize: Number(partySize),
    notes,
    guest,
  };
  const { dto: request, errors } = validateForm(CreatePublicBookingDto, input, messages);
  if (request.partySize > trip.capacity) errors.partySize = messages.partySize;
  if (!request.guest.email) errors.email = messages.email;
  return { request, errors };
}
