import { Injectable } from '@nestjs/common';
import { SlotsService } from '../availability/slots.service.js';
import { BlocksService } from '../blocks/blocks.service.js';
import { BookingQueriesService } from '../bookings/booking-queries.service.js';
import type { Member } from '../common/access/member.js';
import type { DateRangeQueryDto } from '../common/dto/date-range-query.dto.js';
import { assertDateRange } from '../common/time/date-range.js';
import { CalendarRepository } from './calendar.repository.js';
import type { CalendarDto } from './dto/calendar.dto.js';

@Injectable()
export class CalendarService {
  constructor(
    private readonly blocksService: BlocksService,
    private readonly bookingQueriesService: BookingQueriesService,
    private readonly calendarRepository: CalendarRepository,
    private readonly slotsService: SlotsService,
  ) {}

  async getCalendar(member: Member, dates: DateRangeQueryDto): Promise<CalendarDto> {
    assertDateRange(dates);
    const [bookings, blocks, busyTimes, hours] = await Promise.all([
      this.bookingQueriesService.listBookingsInRange(member, dates),
      this.blocksService.listBlocks(member, dates),
      this.calendarRepository.listBusyTimes(member, dates),
      this.slotsService.listMemberHours(member.businessId, dates),
    ]);
    return { bookings, blocks, busyTimes, hours };
  }
}
