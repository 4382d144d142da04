import { IsText } from '../../common/validation/value-validators.js';

export class GoogleConnectionDto {
  /** `unavailable` means that the server has no Google credentials. */
  status: 'unavailable' | 'disconnected' | 'connected' | 'needs_reconnect';
  email: string | null;
}

export class CreateGoogleAuthorizationDto {
  /** The app address at which the consent flow ends. */
  @IsText({ maxLength: 500 })
  redirectUri: string;
}

export class GoogleAuthorizationDto {
  /** Google's consent page. */
  url: string;
  state: string;
}

export class ConnectGoogleDto {
  @IsText({ maxLength: 100 })
  state: string;

  @IsText({ maxLength: 2000 })
  code: string;
}
