import { randomUUID } from 'node:crypto';
import { buildSampleCalendars, type StandInCalendar } from './sample-calendars.js';

export interface StandInAccount {
  calendars: StandInCalendar[];
  /** Each entry fails one Calendar API request. With status 200, `reason` is sent as HTML. */
  queuedFailures: { status: number; reason: string }[];
  issuesRefreshToken: boolean;
  /** The tokens are invalid until the next consent. */
  isRevoked: boolean;
}

interface TokenClaims {
  type: 'code' | 'access' | 'refresh';
  email: string;
  scope: string;
}

/** A token contains its claims, so that a stored one outlives a restart of the stand-in. */
export function encodeToken(claims: TokenClaims): string {
  const query = new URLSearchParams({ ...claims, nonce: randomUUID() });
  return Buffer.from(query.toString()).toString('base64url');
}

/** Any address is an account, which starts with the sample calendars. */
export class GoogleAccounts {
  private readonly accountsByEmail = new Map<string, StandInAccount>();

  getAccount(email: string): StandInAccount {
    const account = this.accountsByEmail.get(email) ?? {
      calendars: buildSampleCalendars(email),
      queuedFailures: [],
      issuesRefreshToken: true,
      isRevoked: false,
    };
    this.accountsByEmail.set(email, account);
    return account;
  }

  verifyToken(token: unknown, type: TokenClaims['type']): TokenClaims | undefined {
    const claims = new URLSearchParams(Buffer.from(String(token), 'base64url').toString());
    const email = claims.get('email');
    if (!email || claims.get('type') !== type || this.getAccount(email).isRevoked) return undefined;
    return { type, email, scope: claims.get('scope') ?? '' };
  }
}
