import { Injectable } from '@nestjs/common';
import type { Member } from '../common/access/member.js';
import { BOOKING_CSV_COLUMNS, buildCsv, PAYMENT_CSV_COLUMNS } from './build-csv.js';
import { calculateTotals } from './calculate-totals.js';
import type { ExportDto, ExportQueryDto, InsightsDto } from './dto/insights.dto.js';
import { ExportsRepository } from './exports.repository.js';
import { InsightsRepository } from './insights.repository.js';

@Injectable()
export class InsightsService {
  constructor(
    private readonly exportsRepository: ExportsRepository,
    private readonly insightsRepository: InsightsRepository,
  ) {}

  async getInsights(member: Member, periodDays: number): Promise<InsightsDto> {
    const [revenues, counts, summary] = await Promise.all([
      this.insightsRepository.listRevenues(member, periodDays),
      this.insightsRepository.listBookingCounts(member, periodDays),
      this.insightsRepository.getPeriodSummary(member, periodDays),
    ]);
    return { ...summary, ...calculateTotals(counts, revenues) };
  }

  async exportYear(member: Member, { kind, year }: ExportQueryDto): Promise<ExportDto> {
    const fileName = `skiffbook-${kind}-${year}.csv`;
    if (kind === 'bookings') {
      const rows = await this.exportsRepository.listBookings(member, year);
      return { fileName, rowCount: rows.length, content: buildCsv(BOOKING_CSV_COLUMNS, rows) };
    }
    const rows = await this.exportsRepository.listPayments(member, year);
    return { fileName, rowCount: rows.length, content: buildCsv(PAYMENT_CSV_COLUMNS, rows) };
  }
}
