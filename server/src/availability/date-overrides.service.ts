import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { assertPermission, type Member } from '../common/access/member.js';
import { Database } from '../common/database/database.js';
import { BadRequestError, ConflictError, NotFoundError } from '../common/errors/api-error.js';
import { AvailabilityRepository } from './availability.repository.js';
import { AvailabilityService } from './availability.service.js';
import { DateOverridesRepository } from './date-overrides.repository.js';
import type {
  BookingCountDto,
  DateOverrideDto,
  HoursDateDto,
  OverrideRangeDto,
  SaveDateOverrideDto,
} from './dto/availability.dto.js';
import { SlotsService } from './slots.service.js';
import { assertValidWindows, getUsualWindows, sortWindows } from './time-windows.js';

function assertDateOrder({ startDate, endDate }: OverrideRangeDto): void {
  if (endDate < startDate) {
    throw new BadRequestError(
      'INVALID_DATE_RANGE',
      `endDate ${endDate} must not be before startDate ${startDate}`,
    );
  }
}

@Injectable()
export class DateOverridesService {
  constructor(
    private readonly database: Database,
    private readonly availabilityRepository: AvailabilityRepository,
    private readonly availabilityService: AvailabilityService,
    private readonly overridesRepository: DateOverridesRepository,
    private readonly slotsService: SlotsService,
  ) {}

  /** Creates or replaces the override `id`. */
  async saveOverride(
    member: Member,
    id: string,
    request: SaveDateOverrideDto,
  ): Promise<DateOverrideDto> {
    const { userId, startDate, endDate, windows } = request;
    const scope = await this.availabilityService.resolveScope(member, userId);
    assertDateOrder(request);
    assertValidWindows(windows, `startDate ${startDate}`);
    if (await this.overridesRepository.existsOutsideScope(scope, id)) {
      throw new NotFoundError('DateOverride', id);
    }
    return this.database.runInTransaction(async () => {
      await this.overridesRepository.deleteOverride(scope, id);
      const override = { id, startDate, endDate, windows: sortWindows(windows) };
      return this.overridesRepository.upsertOverride(scope, override);
    });
  }

  async deleteOverride(member: Member, id: string): Promise<void> {
    const override = await this.overridesRepository.findOverride(member.businessId, id);
    if (!override) throw new NotFoundError('DateOverride', id);
    if (override.userId !== member.userId) assertPermission(member, 'editAllHours');
    await this.overridesRepository.deleteOverride({ ...member, userId: override.userId }, id);
  }

  async countBookings(member: Member, query: OverrideRangeDto): Promise<BookingCountDto> {
    const scope = await this.availabilityService.resolveScope(member, query.userId);
    assertDateOrder(query);
    return this.overridesRepository.countBookings(scope, query);
  }

  closeDate(member: Member, { userId, date }: HoursDateDto): Promise<DateOverrideDto> {
    const override = { userId, startDate: date, endDate: date, windows: [] };
    return this.saveOverride(member, randomUUID(), override);
  }

  /** Undoes `closeDate`. A date that its weekday or season still closes gets the usual hours. */
  async reopenDate(member: Member, { userId = member.userId, date }: HoursDateDto): Promise<void> {
    const scope = await this.availabilityService.resolveScope(member, userId);
    const dates = { startDate: date, endDate: date };
    const listOpenUserIds = async (): Promise<string[]> => {
      const memberHours = await this.slotsService.listMemberHours(member.businessId, dates);
      return memberHours.filter((hours) => hours.windows.length > 0).map((hours) => hours.userId);
    };

    await this.database.runInTransaction(async () => {
      const hadClosure = await this.overridesRepository.deleteClosedDate(scope, date);
      const openUserIds = await listOpenUserIds();
      // Undoing a business-wide closure must not give the owner hours on a day that only a guide works.
      const isBusinessReopened = hadClosure && scope.userId === null && openUserIds.length > 0;
      if (isBusinessReopened || openUserIds.includes(userId)) return;

      const rules = await this.availabilityRepository.listRules(scope);
      const windows = getUsualWindows(rules, new Date(date).getUTCDay());
      await this.overridesRepository.upsertOverride(scope, { id: randomUUID(), ...dates, windows });
      if ((await listOpenUserIds()).includes(userId)) return;

      throw new ConflictError(
        'DATE_STAYS_CLOSED',
        `date ${date} is closed for the whole business, or user ${userId} has no weekly rules`,
      );
    });
  }
}
