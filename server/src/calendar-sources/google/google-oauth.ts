import { auth } from '@googleapis/calendar';
import { Injectable } from '@nestjs/common';
import { AppOptions } from '../../common/config/app-options.js';
import { PublicUrls } from '../../common/config/public-urls.js';
import { SyncError } from '../sync-error.js';
import { convertGoogleError, isAlreadyRevokedError } from './google-errors.js';
import { decryptToken, encryptToken } from './token-cipher.js';

export type OAuthClient = InstanceType<typeof auth.OAuth2>;

export interface Grant {
  client: OAuthClient;
  hasAllScopes: boolean;
  encryptedRefreshToken?: string;
}

const SCOPES = [
  'https://www.googleapis.com/auth/calendar.calendarlist.readonly',
  'https://www.googleapis.com/auth/calendar.events.readonly',
];

/** Google's OAuth endpoints. Refresh tokens enter and leave this class encrypted. */
@Injectable()
export class GoogleOAuth {
  readonly isConfigured: boolean;
  private readonly encryptionKey: Buffer;

  constructor(
    private readonly options: AppOptions,
    private readonly publicUrls: PublicUrls,
  ) {
    this.isConfigured = Boolean(options.config.googleClientId);
    this.encryptionKey = Buffer.from(options.config.tokenEncryptionKey ?? '', 'hex');
  }

  buildConsentUrl(state: string): string {
    // Google issues a refresh token only for offline access, and only when it asks for consent.
    return this.createClient().generateAuthUrl({
      access_type: 'offline',
      prompt: 'consent',
      scope: SCOPES,
      state,
    });
  }

  async exchangeCode(code: string): Promise<Grant> {
    const client = this.createClient();
    const { tokens } = await client.getToken(code).catch((error: unknown) => {
      throw convertGoogleError(error);
    });
    client.setCredentials(tokens);
    const grantedScopes = tokens.scope?.split(' ') ?? [];
    return {
      client,
      hasAllScopes: SCOPES.every((scope) => grantedScopes.includes(scope)),
      encryptedRefreshToken: tokens.refresh_token
        ? encryptToken(tokens.refresh_token, this.encryptionKey)
        : undefined,
    };
  }

  /** The client obtains an access token with its first request. */
  createAuthorizedClient(encryptedRefreshToken: string): OAuthClient {
    const refreshToken = decryptToken(encryptedRefreshToken, this.encryptionKey);
    if (!refreshToken) throw new SyncError('GOOGLE_RECONNECT');
    const client = this.createClient();
    client.setCredentials({ refresh_token: refreshToken });
    return client;
  }

  async revokeToken(encryptedRefreshToken: string): Promise<void> {
    const refreshToken = decryptToken(encryptedRefreshToken, this.encryptionKey);
    if (!refreshToken) return;
    try {
      await this.createClient().revokeToken(refreshToken);
    } catch (error) {
      if (!isAlreadyRevokedError(error)) throw convertGoogleError(error);
    }
  }

  private createClient(): OAuthClient {
    const { config, calendars } = this.options;
    return new auth.OAuth2({
      clientId: config.googleClientId,
      clientSecret: config.googleClientSecret,
      redirectUri: this.publicUrls.buildUrl('/api/v1/google-calendar/callback'),
      endpoints: calendars.googleEndpoints?.oauth,
      transporterOptions: { timeout: calendars.downloadTimeoutMs },
    });
  }
}
