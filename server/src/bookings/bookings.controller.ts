import { Body, Controller, Get, Param, ParseUUIDPipe, Patch, Post, Query } from '@nestjs/common';
import { CurrentMember, RequirePermission } from '../common/access/access.decorators.js';
import type { Member } from '../common/access/member.js';
import { BookingEditsService } from './booking-edits.service.js';
import { BookingQueriesService } from './booking-queries.service.js';
import { BookingDetailDto, BookingDto, BookingPageDto } from './dto/booking.dto.js';
import { ListBookingsQueryDto } from './dto/list-bookings-query.dto.js';
import { CreateBookingDto, UpdateBookingDto } from './dto/save-booking.dto.js';
import { QuickBookService } from './quick-book.service.js';

@Controller('api/v1/bookings')
export class BookingsController {
  constructor(
    private readonly editsService: BookingEditsService,
    private readonly queriesService: BookingQueriesService,
    private readonly quickBookService: QuickBookService,
  ) {}

  /** `search` matches the guest's name, email or phone number, or the trip's title. */
  @Get()
  listBookings(
    @CurrentMember() member: Member,
    @Query() query: ListBookingsQueryDto,
  ): Promise<BookingPageDto> {
    return this.queriesService.listBookings(member, query);
  }

  @Get(':id')
  getBooking(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<BookingDetailDto> {
    return this.queriesService.getBookingDetail(member, id);
  }

  /** An overlap is a 409 `BOOKING_CONFLICT`, with a list of ConflictDto in `details.conflicts`. */
  @Post()
  @RequirePermission('manageOwnBookings')
  createBooking(
    @CurrentMember() member: Member,
    @Body() body: CreateBookingDto,
  ): Promise<BookingDto> {
    return this.quickBookService.createBooking(member, body);
  }

  /** A new time or assignee is checked for conflicts like a new booking. */
  @Patch(':id')
  @RequirePermission('manageOwnBookings')
  async updateBooking(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
    @Body() body: UpdateBookingDto,
  ): Promise<BookingDto> {
    await this.editsService.updateBooking(member, id, body);
    return this.queriesService.getBooking(member, id);
  }
}
