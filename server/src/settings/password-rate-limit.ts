/** For routes that check a password, which a stolen session could otherwise use to guess it. */
export const PASSWORD_RATE_LIMIT = { limit: 10, windowMinutes: 5 };
