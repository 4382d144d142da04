import { Controller, HttpCode, HttpStatus, Param, ParseUUIDPipe, Post } from '@nestjs/common';
import { CurrentMember } from '../common/access/access.decorators.js';
import type { Member } from '../common/access/member.js';
import { BookingQueriesService } from './booking-queries.service.js';
import { BookingStatusService, type StatusAction } from './booking-status.service.js';
import { BookingDto } from './dto/booking.dto.js';

@Controller('api/v1/bookings/:id')
export class BookingStatusController {
  constructor(
    private readonly queriesService: BookingQueriesService,
    private readonly statusService: BookingStatusService,
  ) {}

  /** Applies to a pending booking. */
  @Post('confirm')
  @HttpCode(HttpStatus.OK)
  confirmBooking(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<BookingDto> {
    return this.changeStatus(member, id, 'confirm');
  }

  /** Applies to a pending or confirmed booking. */
  @Post('cancel')
  @HttpCode(HttpStatus.OK)
  cancelBooking(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<BookingDto> {
    return this.changeStatus(member, id, 'cancel');
  }

  /** Applies to a confirmed booking that has ended. */
  @Post('complete')
  @HttpCode(HttpStatus.OK)
  completeBooking(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<BookingDto> {
    return this.changeStatus(member, id, 'complete');
  }

  /** Applies to a confirmed booking that has ended. */
  @Post('no-show')
  @HttpCode(HttpStatus.OK)
  markBookingNoShow(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<BookingDto> {
    return this.changeStatus(member, id, 'markNoShow');
  }

  private async changeStatus(
    member: Member,
    id: string,
    action: StatusAction,
  ): Promise<BookingDto> {
    await this.statusService.changeStatus(member, id, action);
    return this.queriesService.getBooking(member, id);
  }
}
