import pg from 'pg';

/** SQLSTATE: a connection exception, insufficient resources, or a shutdown or start-up. */
const OUTAGE_STATE_PATTERN = /^(0800|53|57P)/;
const NETWORK_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];
/** pg gives these failures no code. */
const CLIENT_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

/** Requests catch the failures of every other server, so a network error means the database. */
export function isDatabaseOutage(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return OUTAGE_STATE_PATTERN.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  const { code = '', message } = error as NodeJS.ErrnoException;
  return NETWORK_ERROR_CODES.includes(code) || CLIENT_MESSAGE_PATTERN.test(message);
}
