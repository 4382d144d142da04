import { applyDecorators } from '@nestjs/common';
import { Expose, plainToInstance, Type } from 'class-transformer';
import {
  IsEmail,
  IsFQDN,
  IsInt,
  IsNotEmpty,
  Matches,
  Max,
  Min,
  ValidateIf,
  validateSync,
} from 'class-validator';
import { StartupError } from '../errors/startup-error.js';

function IsPortNumber(variableName: string): PropertyDecorator {
  const message = `${variableName} must be a number from 0 to 65535`;
  return applyDecorators(
    Type(() => Number),
    IsInt({ message }),
    Min(0, { message }),
    Max(65535, { message }),
  );
}

function usesGoogle(config: AppConfig): boolean {
  return Boolean(config.googleClientId);
}

/** Settings that an operator provides as environment variables. */
export class AppConfig {
  @Expose({ name: 'PORT' })
  @IsPortNumber('PORT')
  port: number = 3000;

  @Expose({ name: 'DATABASE_URL' })
  @Matches(/^postgres(ql)?:\/\//, {
    message: 'DATABASE_URL must be set, such as postgres://user:password@localhost:5432/skiffbook',
  })
  databaseUrl: string;

  /** The origin at which guests reach the server. Links in pages and emails start with it. */
  @Expose({ name: 'PUBLIC_URL' })
  @Matches(/^https?:\/\/[^\s/]+\/?$/, {
    message: 'PUBLIC_URL must be set, such as https://skiffbook.example.com',
  })
  publicUrl: string;

  @Expose({ name: 'MEDIA_DIRECTORY' })
  @IsNotEmpty({ message: 'MEDIA_DIRECTORY must be set, such as /var/lib/skiffbook/media' })
  mediaDirectory: string;

  @Expose({ name: 'SMTP_URL' })
  @Matches(/^smtps?:\/\//, {
    message: 'SMTP_URL must be set, such as smtps://user:password@mail.example.com:465',
  })
  smtpUrl: string;

  @Expose({ name: 'MAIL_FROM' })
  @IsEmail(
    {},
    { message: 'MAIL_FROM must be an address without a name, such as bookings@example.com' },
  )
  mailFrom: string;

  /** The domain of reply addresses. Its MX record leads to `inboundSmtpPort`. */
  @Expose({ name: 'INBOUND_MAIL_DOMAIN' })
  @IsFQDN({}, { message: 'INBOUND_MAIL_DOMAIN must be set, such as reply.example.com' })
  inboundMailDomain: string;

  @Expose({ name: 'INBOUND_SMTP_PORT' })
  @IsPortNumber('INBOUND_SMTP_PORT')
  inboundSmtpPort: number = 2525;

  /** Without it, the app offers iCal feeds only. */
  @Expose({ name: 'GOOGLE_CLIENT_ID' })
  googleClientId?: string;

  @Expose({ name: 'GOOGLE_CLIENT_SECRET' })
  @ValidateIf(usesGoogle)
  @IsNotEmpty({ message: 'GOOGLE_CLIENT_SECRET must be set with GOOGLE_CLIENT_ID' })
  googleClientSecret?: string;

  /** Encrypts stored Google tokens. */
  @Expose({ name: 'TOKEN_ENCRYPTION_KEY' })
  @ValidateIf(usesGoogle)
  @Matches(/^[0-9a-f]{64}$/i, {
    message: 'TOKEN_ENCRYPTION_KEY must be set with GOOGLE_CLIENT_ID, to 64 hexadecimal digits',
  })
  tokenEncryptionKey?: string;

  @Expose({ name: 'TRUSTED_PROXY_COUNT' })
  @Type(() => Number)
  @Min(0, { message: 'TRUSTED_PROXY_COUNT must not be negative' })
  @IsInt({ message: 'TRUSTED_PROXY_COUNT must be an integer' })
  trustedProxyCount: number = 0;
}

/** An environment file can leave a variable blank, or end it with a carriage return. */
function normalizeVariables(environment: NodeJS.ProcessEnv): NodeJS.ProcessEnv {
  return Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
}

export function loadConfig(environment: NodeJS.ProcessEnv): AppConfig {
  const config = plainToInstance(AppConfig, normalizeVariables(environment), {
    excludeExtraneousValues: true,
    exposeDefaultValues: true,
  });
  const problems = validateSync(config, { stopAtFirstError: true }).flatMap((error) =>
    Object.values(error.constraints ?? {}),
  );
  if (problems.length > 0) {
    throw new StartupError(['Invalid settings:', ...problems].join('\n  '));
  }
  return config;
}
