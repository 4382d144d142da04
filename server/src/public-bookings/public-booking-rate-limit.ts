export const PUBLIC_BOOKING_RATE_LIMIT = { limit: 15, windowMinutes: 15 };
