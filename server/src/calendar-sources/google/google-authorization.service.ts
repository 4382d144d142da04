import { Injectable } from '@nestjs/common';
import { AppOptions } from '../../common/config/app-options.js';
import { BadRequestError } from '../../common/errors/api-error.js';
import { generateToken, hashToken } from '../../common/security/tokens.js';
import type { ConnectGoogleDto, GoogleAuthorizationDto } from '../dto/google-calendar.dto.js';
import { GoogleAccountsRepository } from './google-accounts.repository.js';
import { GoogleOAuth, type Grant } from './google-oauth.js';

export class AuthorizationExpiredError extends BadRequestError {
  constructor(message: string) {
    super('GOOGLE_AUTHORIZATION_EXPIRED', message);
  }
}

/**
 * The consent flow. The callback only relays the code to the app, and the user who started the flow
 * redeems it, so a consent link sent to someone else cannot attach that person's calendars.
 */
@Injectable()
export class GoogleAuthorizationService {
  constructor(
    private readonly options: AppOptions,
    private readonly accountsRepository: GoogleAccountsRepository,
    private readonly googleOAuth: GoogleOAuth,
  ) {}

  async startAuthorization(userId: string, redirectUri: string): Promise<GoogleAuthorizationDto> {
    if (!this.googleOAuth.isConfigured) {
      throw new BadRequestError('GOOGLE_UNAVAILABLE', 'GOOGLE_CLIENT_ID is not set on the server');
    }
    if (!this.options.calendars.redirectUriPatterns.some((pattern) => pattern.test(redirectUri))) {
      throw new BadRequestError('VALIDATION_FAILED', `redirectUri ${redirectUri} is not allowed`);
    }
    const state = generateToken();
    await this.accountsRepository.saveAuthorization(userId, hashToken(state), redirectUri);
    return { url: this.googleOAuth.buildConsentUrl(state), state };
  }

  /** Returns the app address that receives the outcome. Without `code`, consent was refused. */
  async buildAppRedirect(state: string, code: string | undefined): Promise<string> {
    const authorization = await this.accountsRepository.findAuthorization(hashToken(state));
    if (!authorization) throw new AuthorizationExpiredError('state is unknown or already used');
    const query = new URLSearchParams(code ? { state, code } : { state, error: 'access_denied' });
    return `${authorization.redirectUri}?${query.toString()}`;
  }

  async redeemAuthorization(userId: string, { state, code }: ConnectGoogleDto): Promise<Grant> {
    const isValid = await this.accountsRepository.consumeAuthorization(userId, hashToken(state));
    if (!isValid) throw new AuthorizationExpiredError('state is unknown, expired or already used');
    const grant = await this.googleOAuth.exchangeCode(code);
    if (!grant.hasAllScopes) {
      throw new BadRequestError('GOOGLE_SCOPES_MISSING', 'Both calendar scopes must be granted');
    }
    return grant;
  }
}
