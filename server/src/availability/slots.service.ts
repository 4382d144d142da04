import { Injectable } from '@nestjs/common';
import type { DateRangeQueryDto } from '../common/dto/date-range-query.dto.js';
import { NotFoundError } from '../common/errors/api-error.js';
import { assertDateRange } from '../common/time/date-range.js';
import type {
  AvailabilityPreviewDto,
  MemberHoursDto,
  NextOpenDateDto,
  SlotDto,
} from './dto/slot.dto.js';
import { type OpenSlot, SlotsRepository } from './slots.repository.js';

const PREVIEW_DAY_COUNT = 30;

/** Answers when guests can book. */
@Injectable()
export class SlotsService {
  constructor(private readonly slotsRepository: SlotsRepository) {}

  /** Returns the slots in ascending order. An unknown or inactive trip is a 404. */
  async listSlots(tripId: string, dates: DateRangeQueryDto): Promise<SlotDto[]> {
    assertDateRange(dates);
    const localStarts = await this.slotsRepository.listLocalStarts(tripId, dates);
    if (!localStarts) throw new NotFoundError('Trip', tripId);
    return localStarts.map((localStart) => ({ localStart }));
  }

  /** Returns one entry per active trip. */
  listNextOpenDates(businessId: string): Promise<NextOpenDateDto[]> {
    return this.slotsRepository.listNextOpenDates(businessId);
  }

  /**
   * Returns undefined unless `listSlots` offers `localStart`. The owner is chosen first, then the
   * guides in the order they joined. Call it with the candidates locked.
   */
  findOpenSlot(tripId: string, localStart: string): Promise<OpenSlot | undefined> {
    return this.slotsRepository.findOpenSlot(tripId, localStart);
  }

  /** Returns one entry per member who takes public bookings. */
  listMemberHours(businessId: string, dates: DateRangeQueryDto): Promise<MemberHoursDto[]> {
    return this.slotsRepository.listMemberHours(businessId, dates);
  }

  async getPreview(businessId: string): Promise<AvailabilityPreviewDto> {
    const [openTimeCount, trips] = await Promise.all([
      this.slotsRepository.countOpenTimes(businessId, PREVIEW_DAY_COUNT),
      this.slotsRepository.listNextOpenDates(businessId),
    ]);
    return { dayCount: PREVIEW_DAY_COUNT, openTimeCount, trips };
  }
}
