import { Injectable } from '@nestjs/common';
import { BookingQueriesService } from '../bookings/booking-queries.service.js';
import type { BookingDto } from '../bookings/dto/booking.dto.js';
import type { Member } from '../common/access/member.js';
import { ConflictsService } from '../conflicts/conflicts.service.js';
import type { HomeDto } from './dto/home.dto.js';
import { HomeRepository } from './home.repository.js';

@Injectable()
export class HomeService {
  constructor(
    private readonly bookingQueriesService: BookingQueriesService,
    private readonly conflictsService: ConflictsService,
    private readonly homeRepository: HomeRepository,
  ) {}

  async getHome(member: Member): Promise<HomeDto> {
    const [summary, conflictAlerts] = await Promise.all([
      this.homeRepository.getSummary(member),
      this.conflictsService.listAlerts(member),
    ]);
    const {
      todayIds,
      nextIds,
      pendingIds,
      finishedIds,
      unstaffedIds,
      overdueDepositIds,
      refundDueIds,
      ...figures
    } = summary;
    const bookingIds = [
      todayIds,
      nextIds,
      pendingIds,
      finishedIds,
      unstaffedIds,
      overdueDepositIds,
      refundDueIds,
    ].flat();
    const bookings = await this.bookingQueriesService.listBookingsById(member, bookingIds);
    const filterBookings = (ids: string[]): BookingDto[] =>
      bookings.filter((booking) => ids.includes(booking.id));
    return {
      ...figures,
      todayBookings: filterBookings(todayIds),
      nextBookings: filterBookings(nextIds),
      pendingBookings: filterBookings(pendingIds),
      finishedBookings: filterBookings(finishedIds),
      unstaffedBookings: filterBookings(unstaffedIds),
      overdueDepositBookings: filterBookings(overdueDepositIds),
      refundDueBookings: filterBookings(refundDueIds),
      conflictAlerts,
    };
  }
}
