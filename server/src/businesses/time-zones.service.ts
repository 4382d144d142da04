import { Injectable } from '@nestjs/common';
import { isTimeZone } from 'class-validator';
import { BadRequestError } from '../common/errors/api-error.js';
import { getTimeZoneName } from '../common/time/get-time-zone-name.js';
import { BusinessesRepository } from './businesses.repository.js';
import type { NamedOptionDto } from './dto/business-options.dto.js';

/** The time zones that both PostgreSQL and the JavaScript runtime know. */
@Injectable()
export class TimeZonesService {
  /** Cached, because each zone needs a formatter, which costs time and memory. */
  private cachedTimeZones?: NamedOptionDto[];

  constructor(private readonly businessesRepository: BusinessesRepository) {}

  async listTimeZones(): Promise<NamedOptionDto[]> {
    if (this.cachedTimeZones) return this.cachedTimeZones;
    const ids = await this.businessesRepository.listTimeZoneIds();
    // A concurrent request may have built the list meanwhile.
    this.cachedTimeZones ??= ids
      .filter(isTimeZone)
      .map((id) => ({ id, name: getTimeZoneName(id) }));
    return this.cachedTimeZones;
  }

  /** Returns the id in its canonical case, or throws a 400. */
  async resolveTimeZone(timeZone: string): Promise<string> {
    const timeZones = await this.listTimeZones();
    const match = timeZones.find(({ id }) => id.toLowerCase() === timeZone.toLowerCase());
    if (!match) {
      throw new BadRequestError(
        'UNKNOWN_TIME_ZONE',
        `timeZone ${timeZone} is not an IANA id such as America/New_York`,
      );
    }
    return match.id;
  }
}
