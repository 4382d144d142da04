import {
  Body,
  Controller,
  Delete,
  Get,
  Header,
  HttpCode,
  HttpStatus,
  Post,
  Put,
  Query,
  Redirect,
} from '@nestjs/common';
import { CurrentMember, Public } from '../../common/access/access.decorators.js';
import type { Member } from '../../common/access/member.js';
import { RateLimit } from '../../common/access/rate-limit.js';
import {
  ConnectGoogleDto,
  CreateGoogleAuthorizationDto,
  GoogleAuthorizationDto,
  GoogleConnectionDto,
} from '../dto/google-calendar.dto.js';
import { GoogleAuthorizationService } from './google-authorization.service.js';
import { GoogleConnectionService } from './google-connection.service.js';

@Controller('api/v1/google-calendar')
export class GoogleCalendarController {
  constructor(
    private readonly authorizationService: GoogleAuthorizationService,
    private readonly connectionService: GoogleConnectionService,
  ) {}

  @Get()
  getGoogleConnection(@CurrentMember() member: Member): Promise<GoogleConnectionDto> {
    return this.connectionService.getConnection(member.userId);
  }

  @Post('authorizations')
  @RateLimit({ limit: 20, windowMinutes: 15 })
  createGoogleAuthorization(
    @CurrentMember() member: Member,
    @Body() body: CreateGoogleAuthorizationDto,
  ): Promise<GoogleAuthorizationDto> {
    return this.authorizationService.startAuthorization(member.userId, body.redirectUri);
  }

  /** The OAuth client's redirect URI. */
  @Get('callback')
  @Public()
  @Redirect()
  // The default policy would detach a consent popup from the window that awaits its result.
  @Header('Cross-Origin-Opener-Policy', 'unsafe-none')
  async relayGoogleCallback(
    @Query('state') state?: string,
    @Query('code') code?: string,
  ): Promise<{ url: string }> {
    return { url: await this.authorizationService.buildAppRedirect(state ?? '', code) };
  }

  /** Completes the consent flow, and queues a sync of each enabled calendar. */
  @Put()
  connectGoogle(
    @CurrentMember() member: Member,
    @Body() body: ConnectGoogleDto,
  ): Promise<GoogleConnectionDto> {
    return this.connectionService.connectAccount(member, body);
  }

  /** Deletes the Google calendars with their busy times, and revokes the token. */
  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  disconnectGoogle(@CurrentMember() member: Member): Promise<void> {
    return this.connectionService.disconnectAccount(member.userId);
  }
}
