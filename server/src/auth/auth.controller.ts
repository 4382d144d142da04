import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { CurrentSession, Public, SessionOnly } from '../common/access/access.decorators.js';
import type { Session } from '../common/access/member.js';
import { RateLimit } from '../common/access/rate-limit.js';
import { AuthService } from './auth.service.js';
import {
  EmailAddressDto,
  EmailCodeDto,
  ResetPasswordDto,
  SessionDto,
  SignInDto,
  SignUpDto,
} from './dto/auth.dto.js';

@Controller('api/v1/auth')
export class AuthController {
  constructor(private readonly authService: AuthService) {}

  /** Creates an account and emails a verification code. */
  @Post('signup')
  @Public()
  @RateLimit({ limit: 20, windowMinutes: 10 })
  signUp(@Body() body: SignUpDto): Promise<SessionDto> {
    return this.authService.signUp(body);
  }

  @Post('login')
  @Public()
  @HttpCode(HttpStatus.OK)
  @RateLimit({ limit: 20, windowMinutes: 5 })
  signIn(@Body() body: SignInDto): Promise<SessionDto> {
    return this.authService.signIn(body);
  }

  @Post('logout')
  @SessionOnly()
  @HttpCode(HttpStatus.NO_CONTENT)
  signOut(@CurrentSession() session: Session): Promise<void> {
    return this.authService.signOut(session);
  }

  @Post('resend-verification')
  @SessionOnly()
  @HttpCode(HttpStatus.NO_CONTENT)
  @RateLimit({ limit: 6, windowMinutes: 60 })
  resendVerificationCode(@CurrentSession() session: Session): Promise<void> {
    return this.authService.resendVerificationCode(session.userId);
  }

  @Post('verify-email')
  @SessionOnly()
  @HttpCode(HttpStatus.NO_CONTENT)
  @RateLimit({ limit: 20, windowMinutes: 5 })
  verifyEmail(@CurrentSession() session: Session, @Body() body: EmailCodeDto): Promise<void> {
    return this.authService.verifyEmail(session.userId, body.code);
  }

  /** Emails a reset code if the address is registered. The response is the same either way. */
  @Post('forgot-password')
  @Public()
  @HttpCode(HttpStatus.NO_CONTENT)
  @RateLimit({ limit: 6, windowMinutes: 60 })
  requestPasswordReset(@Body() body: EmailAddressDto): Promise<void> {
    return this.authService.requestPasswordReset(body.email);
  }

  /** Sets the password, revokes every session and starts a new one. */
  @Post('reset-password')
  @Public()
  @HttpCode(HttpStatus.OK)
  @RateLimit({ limit: 20, windowMinutes: 5 })
  resetPassword(@Body() body: ResetPasswordDto): Promise<SessionDto> {
    return this.authService.resetPassword(body);
  }
}
