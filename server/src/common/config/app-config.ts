import { Expose, plainToInstance, Type } from 'class-transformer';
import { IsInt, IsNotEmpty, Matches, Max, Min, validateSync } from 'class-validator';
import { StartupError } from '../errors/startup-error.js';

/** Settings that an operator provides as environment variables. */
export class AppConfig {
  @Expose({ name: 'PORT' })
  @Type(() => Number)
  @Min(0, { message: 'PORT must be a number from 0 to 65535' })
  @Max(65535, { message: 'PORT must be a number from 0 to 65535' })
  port: number = 3000;

  @Expose({ name: 'DATABASE_URL' })
  @Matches(/^postgres(ql)?:\/\//, {
    message: 'DATABASE_URL must be set, such as postgres://user:password@localhost:5432/skiffbook',
  })
  databaseUrl: string;

  @Expose({ name: 'SMTP_URL' })
  @Matches(/^smtps?:\/\//, {
    message: 'SMTP_URL must be set, such as smtps://user:password@mail.example.com:465',
  })
  smtpUrl: string;

  @Expose({ name: 'MAIL_FROM' })
  @IsNotEmpty({ message: 'MAIL_FROM must be set, such as bookings@example.com' })
  mailFrom: string;

  @Expose({ name: 'TRUSTED_PROXY_COUNT' })
  @Type(() => Number)
  @IsInt({ message: 'TRUSTED_PROXY_COUNT must be an integer' })
  trustedProxyCount: number = 0;
}

export function loadConfig(environment: NodeJS.ProcessEnv): AppConfig {
  const config = plainToInstance(AppConfig, environment, {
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
