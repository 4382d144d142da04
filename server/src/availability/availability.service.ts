import { Injectable } from '@nestjs/common';
import { assertPermission, type Member } from '../common/access/member.js';
import { Database } from '../common/database/database.js';
import { NotFoundError } from '../common/errors/api-error.js';
import { AvailabilityRepository } from './availability.repository.js';
import { DateOverridesRepository } from './date-overrides.repository.js';
import type { AvailabilityDto, SaveAvailabilityDto } from './dto/availability.dto.js';
import type { HoursScope } from './hours-scope.js';
import { assertValidRules } from './time-windows.js';

@Injectable()
export class AvailabilityService {
  constructor(
    private readonly database: Database,
    private readonly availabilityRepository: AvailabilityRepository,
    private readonly overridesRepository: DateOverridesRepository,
  ) {}

  /** Checks that `member` may edit the hours of `userId`, who must be the owner or a guide. */
  async resolveScope(member: Member, userId: string = member.userId): Promise<HoursScope> {
    if (userId !== member.userId) assertPermission(member, 'editAllHours');
    const { businessId, timeZone } = member;
    const role = await this.availabilityRepository.findActiveRole(businessId, userId);
    if (!role || role === 'mate') throw new NotFoundError('Guide', userId);
    return { businessId, timeZone, userId: role === 'owner' ? null : userId };
  }

  async getAvailability(member: Member, userId?: string): Promise<AvailabilityDto> {
    return this.loadAvailability(await this.resolveScope(member, userId));
  }

  async saveAvailability(member: Member, request: SaveAvailabilityDto): Promise<AvailabilityDto> {
    const { userId, rules, ...settings } = request;
    const hasSettings = Object.values<unknown>(settings).some((value) => value !== undefined);
    if (hasSettings) assertPermission(member, 'manageBusiness');
    const scope = await this.resolveScope(member, userId);
    if (rules) assertValidRules(rules);

    await this.database.runInTransaction(async () => {
      if (hasSettings) await this.availabilityRepository.updateSettings(scope.businessId, settings);
      if (rules) await this.availabilityRepository.replaceRules(scope, rules);
    });
    return this.loadAvailability(scope);
  }

  private async loadAvailability(scope: HoursScope): Promise<AvailabilityDto> {
    return {
      ...(await this.availabilityRepository.getSettings(scope.businessId)),
      rules: await this.availabilityRepository.listRules(scope),
      overrides: await this.overridesRepository.listCurrentOverrides(scope),
    };
  }
}
