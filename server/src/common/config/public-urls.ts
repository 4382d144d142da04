import { Injectable } from '@nestjs/common';
import { AppConfig } from './app-config.js';

/** Builds the absolute addresses of guest pages. */
@Injectable()
export class PublicUrls {
  private readonly origin: string;

  constructor(config: AppConfig) {
    this.origin = new URL(config.publicUrl).origin;
  }

  /** `path` starts with a slash. */
  buildUrl(path: string): string {
    return this.origin + path;
  }

  buildWebsiteUrl(slug: string): string {
    return this.buildUrl(`/guides/${slug}`);
  }

  buildBookingUrl(accessToken: string): string {
    return this.buildUrl(`/bookings/${accessToken}`);
  }
}
